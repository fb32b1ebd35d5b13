import { useTranslation } from "react-i18next";
import MessageCircle from "lucide-react-native/icons/message-circle";
import AppText from "@components/AppText";
import Column from "@components/Column";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import SectionHeader from "@components/SectionHeader";
import { useOffersQuery } from "../Extras/useOffersQuery";
import { useOpenStaffChat } from "../useOpenStaffChat";

/** For an order of the current stay: the offer's description, which says where to meet, and the staff chat. */
const OrderHelp = ({ order, isUpcoming }) => {
  const { t } = useTranslation();
  const openStaffChat = useOpenStaffChat();
  const offer = useOffersQuery().currentData?.items.find(
    ({ id }) => id === order.offerId,
  );
  const draftText = t("receipt.questionDraft", {
    number: order.number,
    title: order.offerTitle,
  });

  return (
    <>
      {isUpcoming && Boolean(offer?.body) && (
        <Column gap="xs">
          <SectionHeader title={t("receipt.details")} />
          <AppText color="textSecondary" selectable>
            {offer.body}
          </AppText>
        </Column>
      )}
      <RowGroup>
        <ListRow
          icon={MessageCircle}
          title={t("receipt.ask")}
          onPress={() => openStaffChat(draftText)}
        />
      </RowGroup>
    </>
  );
};

export default OrderHelp;
