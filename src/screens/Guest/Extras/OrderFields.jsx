import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Column from "@components/Column";
import Notice from "@components/Notice";
import Row from "@components/Row";
import SectionHeader from "@components/SectionHeader";
import Skeleton from "@components/states/Skeleton";
import Stepper from "@components/Stepper";
import { useAnnouncement } from "@hooks/useAnnouncement";
import DayPicker from "@screens/common/Extras/DayPicker";
import { formatMoney } from "@utils/money";

export const OrderFieldsSkeleton = () => (
  <Column gap="md">
    <Skeleton width="35%" height={22} />
    <Skeleton height={78} />
    <Skeleton height={44} />
  </Column>
);

const QuantityRow = ({
  offer,
  orderForm: { form, quote, quantity, remainingCapacity, exceedsCapacity },
}) => {
  const { t } = useTranslation();
  const price = formatMoney({
    amountMinor: offer.priceMinor,
    currency: quote.currency,
  });
  const priceText =
    offer.priceMinor === 0 ? t("offer.free") : t("offer.unitPrice", { price });
  const capacityText =
    remainingCapacity === 0
      ? t("offer.daySoldOut")
      : t("offer.capacityExceeded", { count: remainingCapacity });
  useAnnouncement(exceedsCapacity && capacityText);

  return (
    <Row>
      <Column isFlexible>
        <AppText variant="heading">{t("offer.howMany")}</AppText>
        {exceedsCapacity ? (
          <AppText role="alert" variant="small" weight="medium" color="error">
            {capacityText}
          </AppText>
        ) : (
          <AppText variant="small" color="textSecondary">
            {priceText}
          </AppText>
        )}
      </Column>
      <Stepper
        label={t("offer.quantity")}
        value={quantity}
        min={1}
        max={exceedsCapacity ? quantity : quote.maxQuantity}
        onChange={(value) => form.setValue("quantity", value)}
      />
    </Row>
  );
};

const OrderFields = ({ offer, orderForm }) => {
  const { t } = useTranslation();
  const { form, quote, paidQuantity } = orderForm;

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
      {paidQuantity > 0 && (
        <Notice
          tone="success"
          message={t("offer.alreadyBooked", { quantity: paidQuantity })}
        />
      )}
      <QuantityRow offer={offer} orderForm={orderForm} />
    </>
  );
};

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.lg },
});

export default OrderFields;
