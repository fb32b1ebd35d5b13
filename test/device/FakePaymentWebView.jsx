const FakePaymentWebView = () => null;

export default FakePaymentWebView;
