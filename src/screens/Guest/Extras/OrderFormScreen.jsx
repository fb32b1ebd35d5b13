import { useTranslation } from "react-i18next";
import WifiOff from "lucide-react-native/icons/wifi-off";
import Notice from "@components/Notice";
import Screen from "@components/screen/Screen";
import QueryContent from "@components/states/QueryContent";
import { useCurrentHostel } from "@hooks/useAccount";
import { useIsOffline } from "@hooks/useIsOffline";
import OfferOverview from "@screens/common/Extras/OfferOverview";
import PriceBar from "@screens/common/Extras/PriceBar";
import { getErrorMessage } from "@utils/errorMessages";
import OrderFields, { OrderFieldsSkeleton } from "./OrderFields";
import OrderFormFooter from "./OrderFormFooter";
import { useOrderForm } from "./useOrderForm";

/** The footer without a quote. It holds the reason, which a long description would push out of view. */
const UnitPriceFooter = ({ offer, error, onRetry }) => {
  const { t } = useTranslation();
  const { currency } = useCurrentHostel();
  const isOffline = useIsOffline();
  const canRetry = Boolean(error) && !isOffline;
  const action = canRetry
    ? { title: t("common.retry"), onPress: onRetry }
    : { title: t("common.continue"), isDisabled: true };

  return (
    <>
      {isOffline && (
        <Notice tone="neutral" icon={WifiOff} message={t("offer.offline")} />
      )}
      {canRetry && <Notice tone="error" message={getErrorMessage(error)} />}
      <PriceBar
        subtotalMinor={offer.priceMinor}
        currency={currency}
        action={action}
      />
    </>
  );
};

const OrderFormScreen = ({ offer }) => {
  const isOffline = useIsOffline();
  const orderForm = useOrderForm(offer);
  const { quoteQuery, quote } = orderForm;
  const error = quoteQuery.isFetching ? undefined : quoteQuery.error;
  const isQuoteUnavailable = !quote && (isOffline || Boolean(error));
  const footer = quote ? (
    <OrderFormFooter offer={offer} orderForm={orderForm} />
  ) : (
    <UnitPriceFooter offer={offer} error={error} onRetry={quoteQuery.refetch} />
  );

  return (
    <Screen hasHero footer={footer}>
      <OfferOverview offer={offer} onRefresh={quoteQuery.refetch}>
        {!isQuoteUnavailable && (
          <QueryContent query={quoteQuery} skeleton={<OrderFieldsSkeleton />}>
            {() => <OrderFields offer={offer} orderForm={orderForm} />}
          </QueryContent>
        )}
      </OfferOverview>
    </Screen>
  );
};

export default OrderFormScreen;
