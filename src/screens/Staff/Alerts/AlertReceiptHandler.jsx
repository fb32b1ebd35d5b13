import { AppState } from "react-native";
import { useAcknowledgeAlertReceiptMutation } from "@api";
import { useSocketEvent } from "@hooks/useSocketEvent";

/** Reports each received alert, which keeps the server from emailing the staff about it. */
const AlertReceiptHandler = () => {
  const [acknowledgeAlertReceipt] = useAcknowledgeAlertReceiptMutation();

  useSocketEvent("alert:unhappy", ({ alertId }) =>
    acknowledgeAlertReceipt({
      id: alertId,
      body: { isInForeground: AppState.currentState === "active" },
    }),
  );
  return null;
};

export default AlertReceiptHandler;
