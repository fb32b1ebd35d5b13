import { WebView } from "react-native-webview";

/**
 * Shows the gateway's checkout page. It has no bridge to the app, so card details stay on that page.
 * Calls `onReturn` in place of loading `returnUrl`, and `onLoadError` when the page cannot load.
 */
const PaymentWebView = ({ checkoutUrl, returnUrl, onReturn, onLoadError }) => {
  function shouldStartLoad({ url }) {
    // The gateway may append query parameters.
    const isReturn = url.startsWith(returnUrl);
    if (isReturn) {
      onReturn();
    }
    return !isReturn;
  }

  return (
    <WebView
      source={{ uri: checkoutUrl }}
      incognito
      startInLoadingState
      onShouldStartLoadWithRequest={shouldStartLoad}
      onError={onLoadError}
    />
  );
};

export default PaymentWebView;
