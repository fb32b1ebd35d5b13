import { Button } from "react-native";

const FakePaymentWebView = ({ onReturn, onLoadError }) => (
  <>
    <Button title="Complete checkout" onPress={onReturn} />
    <Button title="Fail checkout page" onPress={onLoadError} />
  </>
);

export default FakePaymentWebView;
