import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { api } from "@api";
import { radii } from "@assets/scales";
import Button from "@components/Button";
import Notice from "@components/Notice";
import PageIntro from "@components/PageIntro";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useCountdown } from "@hooks/useCurrentTime";
import { useTheme } from "@hooks/useTheme";
import OrderSummaryCard from "@screens/common/Extras/OrderSummaryCard";
import { getErrorMessage } from "@utils/errorMessages";

// Covers a socket event that is lost while the phone changes network.
const POLLING_INTERVAL_MS = 3000;
const SLOW_CONFIRMATION_MS = 20_000;

const PaymentConfirmationScreen = ({ order, error, onPayAgain }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [deadlineMs] = useState(() => Date.now() + SLOW_CONFIRMATION_MS);
  const isSlow = useCountdown(deadlineMs) === 0;

  api.endpoints.getOrder.useQuerySubscription(
    { id: order.id },
    { pollingInterval: POLLING_INTERVAL_MS, skipPollingIfUnfocused: true },
  );
  useAnnouncement(t("payment.confirmingTitle"));

  return (
    <Screen
      footer={
        isSlow && (
          <Button
            title={t("payment.payAgain")}
            variant="secondary"
            requiresConnection
            onPress={onPayAgain}
          />
        )
      }
    >
      <ScreenScrollView>
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colors.info}
          style={[styles.indicator, { backgroundColor: colors.infoBackground }]}
        />
        <PageIntro
          title={t("payment.confirmingTitle")}
          message={t("payment.confirmingMessage")}
          align="center"
        />
        {error && <Notice tone="error" message={getErrorMessage(error)} />}
        {isSlow && !error && (
          <Notice
            title={t("payment.slowTitle")}
            message={t("payment.slowMessage")}
          />
        )}
        <OrderSummaryCard order={order} />
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  indicator: {
    width: 112,
    height: 112,
    alignSelf: "center",
    borderRadius: radii.pill,
  },
});

export default PaymentConfirmationScreen;
