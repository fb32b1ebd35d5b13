import { screen, waitFor } from "@testing-library/react-native";
import {
  buildGuestAccount,
  buildStaffAccount,
} from "../../test/builders/account";
import { buildNotification } from "../../test/builders/notifications";
import { createFakeDevice } from "../../test/device/createFakeDevice";
import { renderApp } from "../../test/renderApp";

const buildList = (...items) => ({ items, nextCursor: null });

function createDeviceWithPermission(status) {
  const device = createFakeDevice();
  device.notifications.getPermissionStatus.mockResolvedValue(status);
  return device;
}

async function waitForLastCall(mock) {
  await waitFor(() => expect(mock).toHaveBeenCalled());
  return mock.mock.lastCall;
}

const waitForAcknowledgement = (fakeApiServer) =>
  waitFor(() =>
    expect(
      fakeApiServer.listRequests("POST /notifications/acknowledge"),
    ).not.toEqual([]),
  );

test.each([
  ["granted", null, expect.any(String)],
  ["denied", "push-token", null],
])(
  "a %s permission changes pushToken from %s",
  async (status, pushToken, expectedToken) => {
    const account = buildGuestAccount();
    account.user.pushToken = pushToken;

    const { fakeApiServer } = await renderApp({
      account,
      device: createDeviceWithPermission(status),
    });

    await waitFor(() =>
      expect(fakeApiServer.listRequests("PATCH /me")).toMatchObject([
        { body: { pushToken: expectedToken } },
      ]),
    );
  },
);

test("a notification whose acknowledgement failed is not displayed again after a restart", async () => {
  const options = {
    account: buildGuestAccount(),
    responses: { "GET /notifications/missed": buildList(buildNotification()) },
  };
  const { device, fakeApiServer } = await renderApp(options);
  await waitForAcknowledgement(fakeApiServer);
  await waitFor(() =>
    expect(device.storage.readAllText()).toContain("notification-1"),
  );

  const restartedApp = await renderApp({ ...options, device });
  await waitForAcknowledgement(restartedApp.fakeApiServer);

  expect(device.notifications.display).toHaveBeenCalledTimes(1);
});

test("a press for a stay that the user no longer holds shows an error", async () => {
  const { device } = await renderApp({ account: buildStaffAccount() });
  const [pressNotification] = await waitForLastCall(
    device.notifications.subscribeToPresses,
  );

  pressNotification(buildNotification());

  expect(
    await screen.findByText("This is no longer available."),
  ).toBeOnTheScreen();
});

test("a refusal stays denied when the phone reports undetermined after a restart", async () => {
  const device = createDeviceWithPermission("undetermined");
  device.notifications.requestPermission.mockResolvedValue("denied");
  const { user } = await renderApp({ account: buildStaffAccount(), device });
  await user.press(
    await screen.findByRole("button", { name: "Turn on notifications" }),
  );
  await waitFor(() => expect(device.storage.readAllText()).toContain("denied"));

  await renderApp({ account: buildStaffAccount(), device });
  await user.press(await screen.findByRole("button", { name: "Settings" }));

  expect(device.notifications.openSettings).toHaveBeenCalled();
});
