import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import Copy from "lucide-react-native/icons/copy";
import { useListStayDealsQuery } from "@api";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Screen from "@components/screen/Screen";
import CardListSkeleton from "@components/states/CardListSkeleton";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useCopyText } from "@hooks/useCopyText";
import DealCard from "@screens/common/Extras/DealCard";
import routeNames from "@utils/routeNames";
import {
  useBrowseExtrasAction,
  useOrderableStay,
} from "../Extras/useOrderableStay";

const DealAction = ({ deal }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyText = useCopyText();
  const stay = useOrderableStay();

  function openOffers() {
    if (deal.offerId) {
      navigation.navigate(routeNames.offerDetail, { offerId: deal.offerId });
    } else {
      navigation.popTo(routeNames.tabs, { screen: routeNames.extras });
    }
  }

  if (deal.forFutureBooking) {
    return (
      <Button
        title={t("common.copy")}
        icon={Copy}
        variant="secondary"
        isSmall
        onPress={() => copyText(deal.code)}
      />
    );
  }
  return (
    deal.stayId === stay?.id && (
      <Button title={t("dealList.use")} isSmall onPress={openOffers} />
    )
  );
};

/** @param {{ deal: import("@api/generated/schema").StayDeal }} props */
const StayDealCard = ({ deal }) => (
  <DealCard deal={deal}>
    <ActionRow action={<DealAction deal={deal} />}>
      <AppText variant="heading" selectable>
        {deal.code}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {deal.hostelName}
      </AppText>
    </ActionRow>
  </DealCard>
);

const DealListScreen = () => {
  const { t } = useTranslation();
  const dealsQuery = useListStayDealsQuery();
  const browseAction = useBrowseExtrasAction();
  const stay = useOrderableStay();
  // Two stays at one hostel can have the same deal. The current stay's entry is kept.
  const deals = uniqBy(
    sortBy(dealsQuery.currentData?.items, (deal) => deal.stayId !== stay?.id),
    "id",
  );

  return (
    <Screen title={t("dealList.title")}>
      <QueryList
        query={dealsQuery}
        items={deals}
        separator="gap"
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState
            image="emptyOffers"
            title={t("dealList.emptyTitle")}
            message={t("dealList.emptyMessage")}
            action={browseAction}
          />
        }
        renderItem={({ item }) => <StayDealCard deal={item} />}
      />
    </Screen>
  );
};

export default DealListScreen;
