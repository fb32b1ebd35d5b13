import { useTranslation } from "react-i18next";
import { HeroDetailSkeleton } from "@components/screen/HeroDetailView";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import EmptyState from "@components/states/EmptyState";
import QueryContent from "@components/states/QueryContent";
import { omitUnconfirmedData } from "@utils/queries";
import OrderFormScreen from "./OrderFormScreen";
import { useOffersQuery } from "./useOffersQuery";
import { useBrowseExtrasAction } from "./useOrderableStay";

/** Reads the offer from the cached list, so its description opens at once and offline. */
const OfferDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const offersQuery = useOffersQuery();
  const browseAction = useBrowseExtrasAction();
  const offer = offersQuery.currentData?.items.find(
    ({ id }) => id === route.params.offerId,
  );

  if (offer) {
    return <OrderFormScreen key={offer.id} offer={offer} />;
  }

  return (
    <Screen>
      <ScreenScrollView>
        <QueryContent
          query={omitUnconfirmedData(offersQuery)}
          skeleton={<HeroDetailSkeleton />}
        >
          {() => (
            <EmptyState
              image="emptyOffers"
              title={t("offer.notFoundTitle")}
              message={t("errors.OFFER_NOT_FOUND")}
              action={browseAction}
            />
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default OfferDetailScreen;
