import { useRef } from "react";

const FRAME_STYLE = { flex: 1, border: 0 };

const PaymentWebView = ({ checkoutUrl, onReturn }) => {
  const hasLoadedRef = useRef(false);

  // A cross-origin frame hides its URL. The fake gateway's page navigates only to returnUrl.
  function handleLoad() {
    if (hasLoadedRef.current) {
      onReturn();
    }
    hasLoadedRef.current = true;
  }

  return (
    <iframe
      title="Checkout"
      src={checkoutUrl}
      onLoad={handleLoad}
      style={FRAME_STYLE}
    />
  );
};

export default PaymentWebView;
