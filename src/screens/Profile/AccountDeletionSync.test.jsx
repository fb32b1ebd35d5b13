import { screen, waitFor } from "@testing-library/react-native";
import storageKeys from "@utils/storageKeys";
import { createFakeDevice } from "../../../test/device/createFakeDevice";
import { createErrorResponse } from "../../../test/fakeApiServer";
import { writePersistedState } from "../../../test/persistedState";
import { renderApp } from "../../../test/renderApp";

async function startWithQueuedDeletion(status) {
  const device = createFakeDevice();
  await writePersistedState(device.secureStorage, storageKeys.accountDeletion, {
    queuedTokens: ["queued-token"],
  });
  return renderApp({
    device,
    responses: { "DELETE /me": createErrorResponse(status) },
  });
}

test.each([
  [204, "Your account is deleted"],
  [
    401,
    "You were signed out before we got the request. Sign in and delete it again.",
  ],
  [
    409,
    "You're a hostel's only manager. Sign in and make someone else a manager first.",
  ],
])(
  "status %i for a queued deletion shows: %s",
  async (status, expectedText) => {
    await startWithQueuedDeletion(status);

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

test("the token leaves the phone once the server has answered", async () => {
  const { device } = await startWithQueuedDeletion(204);

  await waitFor(() =>
    expect(device.secureStorage.readAllText()).not.toContain("queued-token"),
  );
});
