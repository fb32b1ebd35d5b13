import PaymentConfirmationScreen from "./PaymentConfirmationScreen";
import PaymentSheet from "./PaymentSheet";
import UnpaidOrderScreen from "./UnpaidOrderScreen";
import { usePaymentAttempt } from "./usePaymentAttempt";

const OrderPaymentScreen = ({ order }) => {
  const { stage, error, startPayment, sheetProps } = usePaymentAttempt(order);

  return (
    <>
      {stage === "confirming" ? (
        <PaymentConfirmationScreen
          order={order}
          error={error}
          onPayAgain={startPayment}
        />
      ) : (
        <UnpaidOrderScreen
          order={order}
          isDeclined={stage === "declined"}
          error={error}
          onPay={startPayment}
        />
      )}
      {sheetProps && <PaymentSheet {...sheetProps} />}
    </>
  );
};

export default OrderPaymentScreen;
