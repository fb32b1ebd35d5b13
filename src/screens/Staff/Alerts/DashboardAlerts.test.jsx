import { screen, waitFor } from "@testing-library/react-native";
import { buildStaffAccount } from "../../../../test/builders/account";
import { createErrorResponse } from "../../../../test/fakeApiServer";
import { renderApp } from "../../../../test/renderApp";

const ALERT = {
  id: "alert-1",
  stayId: "stay-1",
  guestName: "Tom Becker",
  departure: "2030-03-17",
  score: 2,
  status: "open",
  createdAt: "2030-03-14T15:00:00.000Z",
};

const renderDashboard = (responses) =>
  renderApp({
    account: buildStaffAccount(),
    responses: { "GET /alerts": { items: [ALERT] }, ...responses },
  });

test("acknowledges a received alert", async () => {
  const { fakeApiServer } = await renderDashboard();
  await waitFor(() => expect(fakeApiServer.io.sockets.sockets.size).toBe(1));

  fakeApiServer.io.emit("alert:unhappy", { alertId: "alert-1" });

  await waitFor(() =>
    expect(
      fakeApiServer.listRequests("POST /alerts/alert-1/acknowledge"),
    ).toHaveLength(1),
  );
});

test("names the colleague who claimed the alert first", async () => {
  const { user } = await renderDashboard({
    "POST /alerts/alert-1/claim": createErrorResponse(409, {
      code: "ALERT_ALREADY_CLAIMED",
      details: { claimerName: "Sam Ruiz" },
    }),
  });

  await user.press(
    await screen.findByRole("button", { name: "I'll handle it" }),
  );

  expect(
    await screen.findByText("Sam Ruiz has already taken this."),
  ).toBeOnTheScreen();
});

test("says so when the alerts cannot be loaded", async () => {
  await renderDashboard({
    "GET /alerts": createErrorResponse(500, { code: "INTERNAL_ERROR" }),
  });

  expect(
    await screen.findByText("We couldn't check for unhappy guests."),
  ).toBeOnTheScreen();
});
