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

function renderWithOffer(responses) {
  return renderApp({
    account: buildGuestAccount(),
    responses: { "GET /offers": buildPage([buildOffer()]), ...responses },
  });
}

async function openOffer(user) {
  await user.press(await screen.findByRole("tab", { name: "Extras" }));
  await user.press(await screen.findByRole("button", { name: /Available/ }));
}

async function pressContinue(user) {
  await user.press(
    await screen.findByRole("button", { name: "Continue", disabled: false }),
  );
}

test("without a gateway, a priced offer reads Ask at reception", async () => {
  const { user } = await renderWithOffer({
    "GET /order-quote": buildOrderQuote({ canPayOnline: false }),
  });

  await openOffer(user);

  expect(
    await screen.findByRole("button", { name: "Ask at reception" }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Continue" })).toBeNull();
});

test("an offer with no capacity on any date says that it is sold out", async () => {
  const availability = [{ date: "2030-03-14", remainingCapacity: 0 }];
  const { user } = await renderWithOffer({
    "GET /order-quote": buildOrderQuote({ availability, serviceDate: null }),
  });

  await openOffer(user);

  expect(
    await screen.findByText(/This is sold out for your stay/),
  ).toBeOnTheScreen();
});

test("a retry after a failed quote shows the days", async () => {
  const { user, fakeApiServer } = await renderWithOffer({
    "GET /order-quote": createErrorResponse(500, { code: "INTERNAL_ERROR" }),
  });
  await openOffer(user);
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  fakeApiServer.responses["GET /order-quote"] = buildOrderQuote();

  await user.press(retryButton);

  expect(await screen.findByText("Pick a day")).toBeOnTheScreen();
});

test("an order that the server refuses shows the reason", async () => {
  const { user } = await renderWithOffer({
    "GET /order-quote": buildOrderQuote(),
    "POST /orders": createErrorResponse(409, { code: "CAPACITY_EXCEEDED" }),
  });
  await openOffer(user);

  await pressContinue(user);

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
  const { user } = await renderWithOffer({
    "GET /order-quote": buildOrderQuote(),
    "GET /orders": buildPage([order]),
    "GET /orders/order-1": order,
  });
  await screen.findByRole("button", { name: /Confirming your payment/ });
  await openOffer(user);

  await pressContinue(user);

  expect(
    await screen.findByRole("heading", { name: "Confirming your payment" }),
  ).toBeOnTheScreen();
});
