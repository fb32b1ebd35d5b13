import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Button from "@components/Button";
import Illustration from "@components/Illustration";
import PageIntro from "@components/PageIntro";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useIsLargeText } from "@hooks/useIsLargeText";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import { getOrderStage } from "@screens/common/Extras/orderStage";
import OrderSummaryCard from "@screens/common/Extras/OrderSummaryCard";
import { getLocalDate } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { useOrderableStay } from "../Extras/useOrderableStay";
import OrderHelp from "./OrderHelp";

/** Returns the key of the receipt's title and message. */
function getOutcome(order) {
  const stage = getOrderStage(order);
  if (
    stage === "paid" &&
    (order.fulfilledAt ||
      order.serviceDate < getLocalDate(order.hostel.timezone))
  ) {
    return "fulfilled";
  }
  return order.failureReason ?? stage;
}

const OrderReceiptScreen = ({ order, onRefresh, onDone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outcome = getOutcome(order);
  const title = t(`receipt.${outcome}.title`);
  const isCurrentStay = useOrderableStay()?.id === order.stayId;
  const canInvite =
    outcome === "paid" && order.offerKind === "tour" && isCurrentStay;
  const isNarrowLayout = useIsNarrowLayout();
  // With large text, the picture would push the total off the screen.
  const hasIllustration = !useIsLargeText();
  useAnnouncement(title);

  const openNewActivity = () =>
    navigation.navigate(routeNames.newActivity, {
      title: order.offerTitle,
      date: order.serviceDate,
    });

  return (
    <Screen
      footer={
        <>
          <Button title={t("common.done")} onPress={onDone} />
          {canInvite && (
            <Button
              title={t("receipt.invite")}
              variant="secondary"
              onPress={openNewActivity}
            />
          )}
        </>
      }
    >
      <ScreenScrollView onRefresh={onRefresh}>
        {hasIllustration && (
          <Illustration
            name={getOrderStage(order) === "paid" ? "success" : "emptyOffers"}
            width={isNarrowLayout ? 96 : 160}
          />
        )}
        <PageIntro
          title={title}
          message={t(`receipt.${outcome}.message`)}
          align="center"
        />
        <OrderSummaryCard order={order} isReceipt />
        {isCurrentStay && (
          <OrderHelp order={order} isUpcoming={outcome === "paid"} />
        )}
      </ScreenScrollView>
    </Screen>
  );
};

export default OrderReceiptScreen;
