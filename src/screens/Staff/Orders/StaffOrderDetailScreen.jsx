import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import MessageCircle from "lucide-react-native/icons/message-circle";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Undo2 from "lucide-react-native/icons/undo-2";
import UserRound from "lucide-react-native/icons/user-round";
import { useGetStaffOrderQuery, useRequestOrderRefundMutation } from "@api";
import Button from "@components/Button";
import ListRow from "@components/ListRow";
import Notice from "@components/Notice";
import PersonHeader from "@components/PersonHeader";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import DetailSkeleton from "@components/states/DetailSkeleton";
import QueryContent, { getVisibleData } from "@components/states/QueryContent";
import { useStaffMembership } from "@hooks/useAccount";
import { useSheet } from "@hooks/useSheet";
import { getOrderStage } from "@screens/common/Extras/orderStage";
import OrderSummaryCard from "@screens/common/Extras/OrderSummaryCard";
import { formatLocalDateTime, formatStayRange } from "@utils/dates";
import { formatMoney } from "@utils/money";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import PmsSyncBadge from "../PmsSync/PmsSyncBadge";
import { useFulfillmentToggle } from "./useFulfillmentToggle";

const FulfillmentButton = ({ order }) => {
  const { t } = useTranslation();
  const toggleFulfillment = useFulfillmentToggle(order);
  const appearance = order.fulfilledAt
    ? { title: t("staffOrder.markUnfulfilled"), variant: "secondary" }
    : { title: t("staffOrder.markFulfilled"), icon: Check };

  return (
    <Button {...appearance} requiresConnection onPress={toggleFulfillment} />
  );
};

const RefundRow = ({ order, guestName }) => {
  const { t } = useTranslation();
  const [requestOrderRefund] = useRequestOrderRefundMutation();
  const sheet = useSheet();
  const textOptions = {
    name: guestName,
    title: order.offerTitle,
    amount: formatMoney(order),
    context: order.amountMinor === 0 ? "free" : undefined,
  };

  return (
    <>
      <ListRow
        icon={Undo2}
        title={t("staffOrder.refund", textOptions)}
        color="error"
        trailing={null}
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t("staffOrder.refundTitle", textOptions)}
        message={t("staffOrder.refundMessage", textOptions)}
        confirmTitle={t("staffOrder.refund", textOptions)}
        cancelTitle={t("payment.keep")}
        onConfirm={() => requestOrderRefund({ id: order.id }).unwrap()}
      />
    </>
  );
};

/** @param {{ order: import("@api/generated/schema").StaffOrder }} props */
const StaffOrderDetails = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stayId, booking, bookingConflict, fulfilledAt } = order;
  const guestName = order.guestName || t("common.deletedUser");
  const canRefund =
    useStaffMembership().role === "manager" && getOrderStage(order) === "paid";

  return (
    <>
      <PersonHeader
        name={guestName}
        subtitle={joinDetails([
          booking.room,
          formatStayRange(booking),
          booking.reference,
        ])}
      />
      {fulfilledAt && (
        <Notice
          tone="success"
          message={joinDetails([
            t("staffOrder.fulfilled"),
            formatLocalDateTime(fulfilledAt, order.hostel.timezone),
          ])}
        />
      )}
      {bookingConflict && (
        <Notice
          tone="warning"
          title={t(`staffOrder.conflicts.${bookingConflict}`)}
          message={t("staffOrder.conflictMessage")}
        />
      )}
      <OrderSummaryCard order={order} isReceipt />
      <RowGroup>
        {order.pmsSync && (
          <ListRow
            icon={RefreshCw}
            title={t("staffOrder.pms")}
            badge={<PmsSyncBadge status={order.pmsSync} />}
          />
        )}
        <ListRow
          icon={UserRound}
          title={t("staffOrder.openGuest")}
          onPress={() =>
            navigation.navigate(routeNames.guestDetail, { stayId })
          }
        />
        {order.guestName !== null && (
          <ListRow
            icon={MessageCircle}
            title={t("staffOrder.messageGuest")}
            onPress={() =>
              navigation.navigate(routeNames.staffChat, { stayId })
            }
          />
        )}
        {canRefund && <RefundRow order={order} guestName={guestName} />}
      </RowGroup>
    </>
  );
};

const StaffOrderDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const orderQuery = useGetStaffOrderQuery({ id: route.params.orderId });
  const order = getVisibleData(orderQuery);
  const canFulfill = order && getOrderStage(order) === "paid";

  return (
    <Screen
      title={t("order.title")}
      footer={canFulfill && <FulfillmentButton order={order} />}
    >
      <ScreenScrollView onRefresh={orderQuery.refetch}>
        <QueryContent query={orderQuery} skeleton={<DetailSkeleton />}>
          {() => <StaffOrderDetails order={order} />}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default StaffOrderDetailScreen;
