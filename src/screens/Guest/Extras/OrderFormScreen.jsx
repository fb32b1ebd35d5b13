import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Column from "@components/Column";
import Notice from "@components/Notice";
import Row from "@components/Row";
import Screen from "@components/screen/Screen";
import SectionHeader from "@components/SectionHeader";
import QueryContent from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import Stepper from "@components/Stepper";
import DayPicker from "@screens/common/extras/DayPicker";
import OfferOverview from "@screens/common/extras/OfferOverview";
import { formatMoney } from "@utils/money";
import OrderFormFooter from "./OrderFormFooter";
import { useOrderForm } from "./useOrderForm";

const OrderFields = ({
  offer,
  orderForm: { form, quote, quantity, exceedsCapacity },
}) => {
  const { t } = useTranslation();

  if (!quote.serviceDate) {
    const messageKey =
      quote.availability.length > 0
        ? "offer.soldOutMessage"
        : "offer.noDatesMessage";
    return <Notice tone="warning" message={t(messageKey)} />;
  }

  const formatCaption = (count) =>
    count === 0 ? t("offer.soldOut") : t("offer.remaining", { count });
  const days = quote.availability.map(({ date, remainingCapacity }) => ({
    date,
    caption:
      remainingCapacity === null
        ? t("offer.available")
        : formatCaption(remainingCapacity),
    isDisabled: remainingCapacity === 0,
  }));
  const price = formatMoney({
    amountMinor: offer.priceMinor,
    currency: quote.currency,
  });
  const dayLabel = t(
    offer.kind === "late_checkout" ? "offer.departureDay" : "offer.pickDay",
  );

  return (
    <>
      <Column gap="md">
        <SectionHeader title={dayLabel} />
        <DayPicker
          label={dayLabel}
          days={days}
          value={quote.serviceDate}
          onChange={(date) => form.setValue("requestedDate", date)}
          style={styles.edgeToEdge}
        />
      </Column>
      <Row>
        <Column isFlexible>
          <AppText variant="heading">{t("offer.howMany")}</AppText>
          <AppText variant="small" color="textSecondary">
            {offer.priceMinor === 0
              ? t("offer.free")
              : t("offer.unitPrice", { price })}
          </AppText>
        </Column>
        <Stepper
          label={t("offer.quantity")}
          value={quantity}
          min={1}
          max={exceedsCapacity ? quantity : quote.maxQuantity}
          onChange={(value) => form.setValue("quantity", value)}
        />
      </Row>
    </>
  );
};

const OrderFormScreen = ({ offer }) => {
  const orderForm = useOrderForm(offer);
  const { quoteQuery, quote } = orderForm;

  const skeleton = (
    <Column gap="md">
      <Skeleton width="35%" height={22} />
      <Skeleton height={78} />
      <Skeleton height={44} />
    </Column>
  );

  return (
    <Screen
      hasHero
      footer={quote && <OrderFormFooter offer={offer} orderForm={orderForm} />}
    >
      <OfferOverview offer={offer} onRefresh={quoteQuery.refetch}>
        <QueryContent query={quoteQuery} skeleton={skeleton}>
          {() => <OrderFields offer={offer} orderForm={orderForm} />}
        </QueryContent>
      </OfferOverview>
    </Screen>
  );
};

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.lg },
});

export default OrderFormScreen;
