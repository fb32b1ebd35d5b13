import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import CreditCard from "lucide-react-native/icons/credit-card";
import Lock from "lucide-react-native/icons/lock";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import Timer from "lucide-react-native/icons/timer";
import { useCancelUnpaidOrderMutation } from "@api";
import AppText from "@components/AppText";
import Button from "@components/Button";
import IconText from "@components/IconText";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import Notice from "@components/Notice";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import Sheet from "@components/sheets/Sheet";
import TextButton from "@components/TextButton";
import { useCountdown } from "@hooks/useCurrentTime";
import { useSheet } from "@hooks/useSheet";
import OrderSummaryCard from "@screens/common/Extras/OrderSummaryCard";
import { getErrorMessage } from "@utils/errorMessages";
import { formatMoney } from "@utils/money";
import routeNames from "@utils/routeNames";
import { useOrderableStay } from "../Extras/useOrderableStay";
import DealPicker from "./DealPicker";

// Another attempt to pay the same order would fail in the same way.
const UNAVAILABLE_ERROR_CODES = [
  "CAPACITY_EXCEEDED",
  "SERVICE_DATE_OUT_OF_RANGE",
  "OFFER_NOT_FOUND",
];

const ReservationCountdown = ({ order }) => {
  const { t } = useTranslation();
  const secondCount = useCountdown(Date.parse(order.capacityReservedUntil));
  const minuteCount = Math.max(1, Math.round(secondCount / 60));
  const text =
    secondCount > 0
      ? t("payment.reserved", { count: minuteCount })
      : t("payment.reservationExpired");

  return <IconText icon={Timer} text={text} justify="center" />;
};

const DealRow = ({ order }) => {
  const { t } = useTranslation();
  const sheet = useSheet();

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={TicketPercent} tone="warning" />}
          title={order.dealCode ?? t("dealPicker.add")}
          subtitle={t("dealPicker.rule")}
          badge={
            order.dealId && (
              <AppText variant="small" weight="medium" color="info">
                {t("common.change")}
              </AppText>
            )
          }
          onPress={sheet.open}
        />
      </RowGroup>
      <Sheet sheet={sheet} title={t("dealPicker.title")}>
        <DealPicker order={order} />
      </Sheet>
    </>
  );
};

const CancelOrderButton = ({ order }) => {
  const { t } = useTranslation();
  const [cancelUnpaidOrder] = useCancelUnpaidOrderMutation();
  const sheet = useSheet();

  return (
    <>
      <TextButton
        title={t("payment.cancel")}
        color="error"
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t("payment.cancelTitle")}
        message={t("payment.cancelMessage", { title: order.offerTitle })}
        confirmTitle={t("payment.cancel")}
        cancelTitle={t("payment.keep")}
        onConfirm={() => cancelUnpaidOrder({ id: order.id }).unwrap()}
      />
    </>
  );
};

/** Cancels first, because a pending order would keep its single-use deal from the next one. */
const ReorderButton = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [cancelUnpaidOrder] = useCancelUnpaidOrderMutation();

  async function cancelAndOpenOffer() {
    await cancelUnpaidOrder({ id: order.id }).unwrap();
    navigation.popTo(routeNames.offerDetail, { offerId: order.offerId });
  }

  return (
    <Button
      title={t("payment.reorder")}
      requiresConnection
      onPress={cancelAndOpenOffer}
    />
  );
};

const UnpaidOrderScreen = ({ order, isDeclined, error, onPay }) => {
  const { t } = useTranslation();
  const isCurrentStay = useOrderableStay()?.id === order.stayId;
  const needsReorder =
    isCurrentStay && UNAVAILABLE_ERROR_CODES.includes(error?.code);
  const payTitle = t(isDeclined || error ? "payment.retry" : "payment.pay", {
    amount: formatMoney(order),
  });

  return (
    <Screen
      title={t("payment.title")}
      footer={
        needsReorder ? (
          <ReorderButton order={order} />
        ) : (
          <Button
            title={payTitle}
            icon={Lock}
            requiresConnection
            onPress={onPay}
          />
        )
      }
    >
      <ScreenScrollView>
        {error && <Notice tone="error" message={getErrorMessage(error)} />}
        {isDeclined && !error && (
          <Notice
            tone="error"
            icon={CreditCard}
            title={t("payment.declinedTitle")}
            message={t("payment.declinedMessage")}
          />
        )}
        <OrderSummaryCard order={order} />
        {!needsReorder && (
          <>
            <DealRow order={order} />
            <ReservationCountdown order={order} />
          </>
        )}
        <CancelOrderButton order={order} />
      </ScreenScrollView>
    </Screen>
  );
};

export default UnpaidOrderScreen;
