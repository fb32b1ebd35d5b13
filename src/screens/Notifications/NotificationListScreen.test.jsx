import { screen, waitFor } from "@testing-library/react-native";
import { buildGuestAccount } from "../../../test/builders/account";
import { buildNotification } from "../../../test/builders/notifications";
import { createErrorResponse } from "../../../test/fakeApiServer";
import { renderApp } from "../../../test/renderApp";

const SERVER_ERROR = createErrorResponse(500, { code: "INTERNAL_ERROR" });

async function openNotificationList(responses) {
  const { user } = await renderApp({ account: buildGuestAccount(), responses });
  await user.press(
    await screen.findByRole("button", { name: "Open notifications" }),
  );
  return user;
}

test("shows the empty state", async () => {
  await openNotificationList({
    "GET /notifications": { items: [], nextCursor: null },
  });

  expect(await screen.findByText("All quiet")).toBeVisible();
});

test("a failed load offers a retry", async () => {
  await openNotificationList({ "GET /notifications": SERVER_ERROR });

  expect(
    await screen.findByRole("button", { name: "Try again" }),
  ).toBeVisible();
});

test("a guest's list opens after a restart without a connection", async () => {
  const account = buildGuestAccount();
  const { device } = await renderApp({
    account,
    responses: {
      "GET /notifications": { items: [buildNotification()], nextCursor: null },
    },
  });
  await waitFor(() =>
    expect(device.storage.readAllText()).toContain("Rooftop barbecue tonight"),
  );

  const { user } = await renderApp({
    account,
    device,
    isServerResponding: false,
  });
  await user.press(
    await screen.findByRole("button", { name: "Open notifications" }),
  );

  expect(await screen.findByText("Rooftop barbecue tonight")).toBeOnTheScreen();
});

test("a preference that fails to save switches back", async () => {
  const user = await openNotificationList({
    "GET /notification-preferences": { mutedKinds: [] },
    "PUT /notification-preferences/message": SERVER_ERROR,
  });
  await user.press(
    await screen.findByRole("button", { name: "Notification settings" }),
  );

  await user.press(await screen.findByRole("switch", { name: /Messages/ }));

  await screen.findByText(/Something went wrong on our side/);
  expect(
    await screen.findByRole("switch", { name: /Messages/, checked: true }),
  ).toBeVisible();
});
