import { View } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import sumBy from "lodash/sumBy";
import Check from "lucide-react-native/icons/check";
import { radii, sizes, spacing } from "@assets/scales";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Badge from "@components/Badge";
import Column from "@components/Column";
import Icon from "@components/Icon";
import Row from "@components/Row";
import RowGroup from "@components/RowGroup";
import SectionHeader from "@components/SectionHeader";
import Touchable from "@components/Touchable";
import { useAsyncAction } from "@hooks/useAsyncAction";
import { useIsOffline } from "@hooks/useIsOffline";
import { createThemedStyles } from "@hooks/useTheme";
import OfferImage from "@screens/common/Extras/OfferImage";
import { formatOrderQuantity } from "@screens/common/Extras/offerText";
import { getOrderStage } from "@screens/common/Extras/orderStage";
import OrderStageBadge from "@screens/common/Extras/OrderStageBadge";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import { useFulfillmentToggle } from "./useFulfillmentToggle";

const FulfillmentCheckbox = ({ order, guestName }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { runAction, isPending } = useAsyncAction(useFulfillmentToggle(order));
  const isFulfilled = Boolean(order.fulfilledAt);
  const isDisabled = isPending || isOffline;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isFulfilled}
      aria-label={t("staffOrder.fulfilledLabel", { name: guestName })}
      disabled={isDisabled}
      onPress={runAction}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View style={[styles.checkbox, isFulfilled && styles.checkedCheckbox]}>
        {isFulfilled && <Icon icon={Check} size={18} color="background" />}
      </View>
    </Touchable>
  );
};

const GuestOrderRow = ({ order }) => {
  const { t } = useTranslation();
  const styles = useStyles();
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
  const styles = useStyles();
  const [{ offerTitle, offerKind, imageUrl }] = orders;
  const paidQuantity = sumBy(orders, (order) =>
    order.status === "paid" ? order.quantity : 0,
  );

  return (
    <RowGroup>
      <Row style={styles.header}>
        <OfferImage kind={offerKind} imageUrl={imageUrl} thumbnailSize={40} />
        <Column isFlexible>
          <ActionRow
            action={
              <Badge
                tone="info"
                label={t("staffOrder.bookedQuantity", {
                  quantity: paidQuantity,
                })}
              />
            }
          >
            <SectionHeader title={offerTitle} />
          </ActionRow>
        </Column>
      </Row>
      {orders.map((order) => (
        <GuestOrderRow key={order.id} order={order} />
      ))}
    </RowGroup>
  );
};

const useStyles = createThemedStyles((colors) => ({
  header: { paddingVertical: spacing.md },
  guest: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  conflict: { marginTop: spacing.xs },
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  checkbox: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checkedCheckbox: {
    borderColor: colors.success,
    backgroundColor: colors.success,
  },
  disabled: { opacity: 0.4 },
}));

export default OfferOrdersCard;
