import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useListStayDealsQuery } from "@api";
import { spacing } from "@assets/scales";
import Column from "@components/Column";
import Icon from "@components/Icon";
import SectionHeader from "@components/SectionHeader";
import { useActiveStay } from "@hooks/useAccount";
import DealCard from "@screens/common/Extras/DealCard";
import routeNames from "@utils/routeNames";
import { useOrdersQuery } from "../Orders/orderQueries";
import PendingOrderCard from "../Orders/PendingOrderCard";
import OfferCarousel from "./OfferCarousel";
import { useOffersQuery } from "./useOffersQuery";

const MAX_SLIDE_COUNT = 8;
const MAX_DEAL_COUNT = 2;

/** A hostel that features no offer shows its first ones. */
function selectCarouselOffers(offers) {
  const featuredOffers = offers.filter((offer) => offer.featured);
  return (featuredOffers.length > 0 ? featuredOffers : offers).slice(
    0,
    MAX_SLIDE_COUNT,
  );
}

/** Its subscriptions also keep offers, deals and receipts in the offline cache. */
const HomeExtrasSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stay = useActiveStay();
  const selectStayItems = ({ currentData }) =>
    (currentData?.items ?? []).filter(({ stayId }) => stayId === stay.id);

  const offers = selectCarouselOffers(
    useOffersQuery().currentData?.items ?? [],
  );
  const deals = selectStayItems(useListStayDealsQuery()).slice(
    0,
    MAX_DEAL_COUNT,
  );
  const pendingOrder = selectStayItems(useOrdersQuery()).find(
    ({ status }) => status === "pending",
  );

  return (
    <>
      {pendingOrder && (
        <PendingOrderCard order={pendingOrder} style={styles.screenMargin} />
      )}
      {offers.length > 0 && (
        <Column gap="md">
          <View style={styles.screenMargin}>
            <SectionHeader
              title={t("extras.homeTitle")}
              actionTitle={t("common.seeAll")}
              onActionPress={() => navigation.navigate(routeNames.extras)}
            />
          </View>
          <OfferCarousel offers={offers} />
        </Column>
      )}
      {deals.length > 0 && (
        <Column gap="sm" style={styles.screenMargin}>
          {deals.map((deal) => (
            <DealCard
              key={deal.id}
              deal={deal}
              trailing={
                <Icon icon={ChevronRight} size={18} color="textSecondary" />
              }
              onPress={() => navigation.navigate(routeNames.dealList)}
            />
          ))}
        </Column>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  screenMargin: { marginHorizontal: spacing.lg },
});

export default HomeExtrasSection;
