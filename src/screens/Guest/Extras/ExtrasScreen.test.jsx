import { screen } from "@testing-library/react-native";
import { buildGuestAccount } from "../../../../test/builders/account";
import {
  buildOffer,
  buildOrder,
  buildOrderQuote,
  buildPage,
} from "../../../../test/builders/extras";
import { createErrorResponse } from "../../../../test/fakeApiServer";
import { renderApp } from "../../../../test/renderApp";

async function openOffer(responses) {
  const app = await renderApp({
    account: buildGuestAccount(),
    responses: { "GET /offers": buildPage([buildOffer()]), ...responses },
  });
  await app.user.press(await screen.findByRole("tab", { name: "Extras" }));
  await app.user.press(
    await screen.findByRole("button", { name: /Available/ }),
  );
  return app;
}

test("without a gateway, a priced offer reads Ask at reception", async () => {
  await openOffer({
    "GET /order-quote": buildOrderQuote({ canPayOnline: false }),
  });

  expect(
    await screen.findByRole("button", { name: "Ask at reception" }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Continue" })).toBeNull();
});

test("an offer with no capacity on any date says that it is sold out", async () => {
  const availability = [{ date: "2030-03-14", remainingCapacity: 0 }];

  await openOffer({
    "GET /order-quote": buildOrderQuote({ availability, serviceDate: null }),
  });

  expect(
    await screen.findByText(/This is sold out for your stay/),
  ).toBeOnTheScreen();
});

test("an order that the server refuses shows the reason", async () => {
  const { user } = await openOffer({
    "GET /order-quote": buildOrderQuote(),
    "POST /orders": createErrorResponse(409, { code: "CAPACITY_EXCEEDED" }),
  });
  await screen.findByText("Pick a day");

  await user.press(screen.getByRole("button", { name: "Continue" }));

  expect(
    await screen.findByText(/There aren't enough places left/),
  ).toBeOnTheScreen();
});

test("Continue reopens an order whose payment awaits confirmation", async () => {
  const order = buildOrder({
    latestPayment: {
      id: "payment-1",
      status: "pending",
      submittedAt: "2030-03-14T15:00:00.000Z",
    },
  });
  const { user } = await openOffer({
    "GET /order-quote": buildOrderQuote(),
    "GET /orders": buildPage([order]),
    "GET /orders/order-1": order,
  });
  await screen.findByText("Pick a day");

  await user.press(screen.getByRole("button", { name: "Continue" }));

  expect(
    await screen.findByRole("heading", { name: "Confirming your payment" }),
  ).toBeOnTheScreen();
});
