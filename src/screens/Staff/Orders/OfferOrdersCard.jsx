import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import sumBy from "lodash/sumBy";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Badge from "@components/Badge";
import Column from "@components/Column";
import Row from "@components/Row";
import RowGroup from "@components/RowGroup";
import SectionHeader from "@components/SectionHeader";
import Touchable from "@components/Touchable";
import OfferImage from "@screens/common/Extras/OfferImage";
import { formatOrderQuantity } from "@screens/common/Extras/offerText";
import { getOrderStage } from "@screens/common/Extras/orderStage";
import OrderStageBadge from "@screens/common/Extras/OrderStageBadge";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import FulfillmentCheckbox from "./FulfillmentCheckbox";

const GuestOrderRow = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guestName = order.guestName || t("common.deletedUser");

  return (
    <Row gap="sm">
      <Touchable
        onPress={() =>
          navigation.navigate(routeNames.staffOrderDetail, {
            orderId: order.id,
          })
        }
        style={styles.guest}
      >
        <Avatar name={guestName} size={40} />
        <Column align="flex-start" isFlexible>
          <AppText weight="medium" numberOfLines={2}>
            {guestName}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {joinDetails([formatOrderQuantity(order), order.booking.room])}
          </AppText>
          {order.bookingConflict && (
            <Badge
              tone="error"
              label={t(`staffOrder.conflicts.${order.bookingConflict}`)}
              style={styles.conflict}
            />
          )}
        </Column>
      </Touchable>
      {getOrderStage(order) === "paid" ? (
        <FulfillmentCheckbox order={order} guestName={guestName} />
      ) : (
        <OrderStageBadge order={order} />
      )}
    </Row>
  );
};

/** @param {{ orders: import("@api/generated/schema").StaffOrder[] }} props The orders of one offer and date. */
const OfferOrdersCard = ({ orders }) => {
  const { t } = useTranslation();
  const [{ offerTitle, offerKind, imageUrl }] = orders;
  const paidQuantity = sumBy(orders, (order) =>
    order.status === "paid" ? order.quantity : 0,
  );

  return (
    <RowGroup>
      <Row style={styles.header}>
        <OfferImage kind={offerKind} imageUrl={imageUrl} thumbnailSize={40} />
        <Column isFlexible>
          <SectionHeader title={offerTitle} />
          <AppText variant="small" weight="medium" color="info">
            {t("staffOrder.bookedQuantity", { quantity: paidQuantity })}
          </AppText>
        </Column>
      </Row>
      {orders.map((order) => (
        <GuestOrderRow key={order.id} order={order} />
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
  guest: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  conflict: { marginTop: spacing.xs },
});

export default OfferOrdersCard;
