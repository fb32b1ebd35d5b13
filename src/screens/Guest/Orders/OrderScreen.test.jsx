import { act, screen } from "@testing-library/react-native";
import { buildGuestAccount } from "../../../../test/builders/account";
import { buildOrder, buildPage } from "../../../../test/builders/extras";
import { createErrorResponse } from "../../../../test/fakeApiServer";
import { renderApp } from "../../../../test/renderApp";

const ORDER = buildOrder({
  latestPayment: { id: "payment-1", status: "pending", submittedAt: null },
});

const findButton = (name, { disabled = false } = {}) =>
  screen.findByRole("button", { name, disabled });

async function openPendingOrder(responses) {
  const app = await renderApp({
    account: buildGuestAccount(),
    responses: {
      "GET /orders": buildPage([ORDER]),
      "GET /orders/order-1": ORDER,
      "POST /orders/order-1/payments": { id: "payment-1" },
      ...responses,
    },
  });
  await app.user.press(await findButton(/Finish your order/));
  return app;
}

test("completing the checkout page waits for the server's confirmation", async () => {
  const { user } = await openPendingOrder();
  await user.press(await findButton("Pay $20.00"));

  await user.press(await findButton("Complete checkout"));

  expect(
    await screen.findByRole("heading", { name: "Confirming your payment" }),
  ).toBeOnTheScreen();
});

test("a gateway that is down says that the order is saved", async () => {
  const { user } = await openPendingOrder({
    "POST /orders/order-1/payments": createErrorResponse(503, {
      code: "PAYMENT_GATEWAY_UNAVAILABLE",
    }),
  });

  await user.press(await findButton("Pay $20.00"));

  expect(await screen.findByText(/Your order is saved/)).toBeOnTheScreen();
});

test("a checkout page that cannot load offers a retry", async () => {
  const { user } = await openPendingOrder();
  await user.press(await findButton("Pay $20.00"));

  await user.press(await findButton("Fail checkout page"));

  expect(await findButton("Try again · $20.00")).toBeOnTheScreen();
});

test("the pay button is disabled offline", async () => {
  const { device } = await openPendingOrder();

  act(() => device.connectivity.setReachable(false));

  expect(await findButton("Pay $20.00", { disabled: true })).toBeOnTheScreen();
});
