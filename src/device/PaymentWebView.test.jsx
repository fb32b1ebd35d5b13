import { WebView } from "react-native-webview";
import { render } from "@testing-library/react-native";
import PaymentWebView from "./PaymentWebView";

jest.mock("react-native-webview", () => ({ WebView: jest.fn(() => null) }));

function renderWebView() {
  const onReturn = jest.fn();
  render(
    <PaymentWebView
      checkoutUrl="https://pay.example/checkout/1"
      returnUrl="https://api.example/payment-return"
      onReturn={onReturn}
    />,
  );
  return { onReturn, webViewProps: WebView.mock.lastCall[0] };
}

test("opens the checkout page", () => {
  expect(renderWebView().webViewProps.source).toEqual({
    uri: "https://pay.example/checkout/1",
  });
});

test("lets the checkout page navigate to the card's bank", () => {
  const { onReturn, webViewProps } = renderWebView();

  expect(
    webViewProps.onShouldStartLoadWithRequest({
      url: "https://bank.example/3ds",
    }),
  ).toBe(true);
  expect(onReturn).not.toHaveBeenCalled();
});

test("reports returnUrl in place of loading it", () => {
  const { onReturn, webViewProps } = renderWebView();

  expect(
    webViewProps.onShouldStartLoadWithRequest({
      url: "https://api.example/payment-return?id=1",
    }),
  ).toBe(false);
  expect(onReturn).toHaveBeenCalledTimes(1);
});
