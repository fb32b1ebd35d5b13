import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { api } from "@api";
import Badge from "@components/Badge";
import Icon from "@components/Icon";
import Row from "@components/Row";
import CardListSkeleton from "@components/states/CardListSkeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import DealCard from "@screens/common/Extras/DealCard";
import { getLocalDate } from "@utils/dates";
import routeNames from "@utils/routeNames";
import ContentListScreen from "../Content/ContentListScreen";
import { useManagedOffersQuery } from "../Offers/useManagedOffersQuery";
import { getDealAudience } from "./dealFormValues";

const ManagedDealCard = ({ deal, onPress }) => {
  const { t } = useTranslation();
  const isExpired = deal.validUntil < getLocalDate(useCurrentHostel().timezone);
  const offers = useManagedOffersQuery().currentData?.items;
  // Guests do not see a deal while its offer is hidden or deleted.
  const isOfferUnavailable =
    Boolean(deal.offerId && offers) &&
    !offers.some(({ id, active }) => id === deal.offerId && active);

  return (
    <DealCard
      deal={deal}
      tone={null}
      trailing={<Icon icon={ChevronRight} size={18} color="textSecondary" />}
      onPress={onPress}
    >
      <Row gap="sm" style={styles.badges}>
        <Badge tone="warning" label={deal.code} />
        <Badge
          tone="info"
          label={t(`dealEditor.audiences.${getDealAudience(deal)}.label`)}
        />
        {!deal.active && <Badge label={t("content.inactive")} />}
        {isOfferUnavailable && (
          <Badge tone="error" label={t("deal.offerUnavailable")} />
        )}
        {isExpired && <Badge tone="error" label={t("deal.expired")} />}
      </Row>
    </DealCard>
  );
};

const ManagedDealListScreen = ({ navigation }) => {
  const dealsQuery = usePagedQuery(api.endpoints.listDealsPages, {
    hostelId: useCurrentHostel().id,
  });
  const openEditor = (deal) =>
    navigation.navigate(routeNames.dealEditor, { deal });

  return (
    <ContentListScreen
      section="deals"
      query={dealsQuery}
      separator="gap"
      skeleton={<CardListSkeleton />}
      onCreate={openEditor}
      renderItem={({ item }) => (
        <ManagedDealCard deal={item} onPress={() => openEditor(item)} />
      )}
    />
  );
};

const styles = StyleSheet.create({
  badges: { flexWrap: "wrap" },
});

export default ManagedDealListScreen;
