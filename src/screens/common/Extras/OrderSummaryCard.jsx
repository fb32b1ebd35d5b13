import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import Divider from "@components/Divider";
import Row from "@components/Row";
import { useIsLargeText } from "@hooks/useIsLargeText";
import { formatLocalDateTime, formatStayDate } from "@utils/dates";
import { formatMoney } from "@utils/money";
import { joinDetails } from "@utils/text";
import OfferImage from "./OfferImage";
import { formatOrderQuantity } from "./offerText";
import OrderStageBadge from "./OrderStageBadge";

/** The label wraps, so that the amounts stay in one column. */
const AmountRow = ({ label, amount, color }) => (
  <Row accessible>
    <Column isFlexible>
      <AppText color="textSecondary">{label}</AppText>
    </Column>
    <AppText weight="medium" color={color}>
      {amount}
    </AppText>
  </Row>
);

/** `isReceipt` adds the order's status, number and time. */
const OrderSummaryCard = ({ order, isReceipt = false }) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const formatAmount = (amountMinor) =>
    formatMoney({ amountMinor, currency: order.currency });

  return (
    <Card>
      <Row>
        {!isLargeText && (
          <OfferImage
            kind={order.offerKind}
            imageUrl={order.imageUrl}
            thumbnailSize={64}
          />
        )}
        <Column isFlexible>
          <AppText variant="heading">{order.offerTitle}</AppText>
          <AppText variant="small" color="textSecondary">
            {joinDetails([
              formatStayDate(order.serviceDate),
              formatOrderQuantity(order),
            ])}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <AmountRow
        label={`${order.quantity} × ${formatAmount(order.unitPriceMinor)}`}
        amount={formatAmount(order.subtotalMinor)}
      />
      {Boolean(order.dealId) && (
        <AmountRow
          label={`${order.dealTitle}, ${t("deal.percent", { discountPct: order.discountPct })}`}
          amount={`−${formatAmount(order.subtotalMinor - order.amountMinor)}`}
          color="success"
        />
      )}
      <Divider />
      <Row gap="sm" style={styles.totalRow}>
        <AppText variant="heading">{t("order.total")}</AppText>
        {isReceipt && <OrderStageBadge order={order} />}
        <AppText variant="title" style={styles.total}>
          {formatAmount(order.amountMinor)}
        </AppText>
      </Row>
      {isReceipt && (
        <AppText variant="caption" color="textSecondary">
          {joinDetails([
            t("order.number", { number: order.number }),
            formatLocalDateTime(
              order.paidAt ?? order.createdAt,
              order.hostel.timezone,
            ),
            order.hostel.name,
          ])}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  totalRow: { flexWrap: "wrap" },
  total: { marginLeft: "auto" },
});

export default OrderSummaryCard;
