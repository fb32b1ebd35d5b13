import { useTranslation } from "react-i18next";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import EmptyState from "@components/states/EmptyState";
import QueryContent from "@components/states/QueryContent";
import routeNames from "@utils/routeNames";
import OfferListSkeleton from "./OfferListSkeleton";
import OrderFormScreen from "./OrderFormScreen";
import { useOffersQuery } from "./useOffersQuery";

/** Reads the offer from the cached list, so its description opens at once and offline. */
const OfferDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const offersQuery = useOffersQuery();
  const offer = offersQuery.currentData?.items.find(
    ({ id }) => id === route.params.offerId,
  );

  if (offer) {
    return <OrderFormScreen key={offer.id} offer={offer} />;
  }

  const openExtras = () =>
    navigation.popTo(routeNames.tabs, { screen: routeNames.extras });
  // The cached list can be older than the offer, so only a settled query shows that it is gone.
  const currentData = offersQuery.isFetching
    ? undefined
    : offersQuery.currentData;

  return (
    <Screen>
      <ScreenScrollView>
        <QueryContent
          query={{ ...offersQuery, currentData }}
          skeleton={<OfferListSkeleton cardCount={1} />}
        >
          {() => (
            <EmptyState
              image="emptyOffers"
              title={t("offer.notFoundTitle")}
              message={t("errors.OFFER_NOT_FOUND")}
              action={{ title: t("extras.browse"), onPress: openExtras }}
            />
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default OfferDetailScreen;
