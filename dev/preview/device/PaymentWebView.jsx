const PaymentWebView = () => null;

export default PaymentWebView;
