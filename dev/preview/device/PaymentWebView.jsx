import { useEffect, useRef, useState } from "react";

const FRAME_STYLE = { flex: 1, border: 0 };
const HIDDEN_FRAME_STYLE = { ...FRAME_STYLE, opacity: 0 };

const PaymentWebView = ({ checkoutUrl, onReturn }) => {
  const hasLoadedRef = useRef(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  // The server forbids framing returnUrl, so the frame is hidden before it shows the browser's error page.
  useEffect(() => {
    const handleMessage = ({ data }) =>
      data === "checkout:submit" && setIsSubmitted(true);
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, []);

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
      style={isSubmitted ? HIDDEN_FRAME_STYLE : FRAME_STYLE}
    />
  );
};

export default PaymentWebView;
