import { createUser } from "../../server/test/factories/users.js";
import { getText, pressButton } from "../support/phone.js";
import { test } from "./fixtures.js";

const SETTINGS_BY_STATE = {
  denied: { isCameraPermissionDenied: true },
  unavailable: { isCameraUnavailable: true },
};

for (const [state, deviceSettings] of Object.entries(SETTINGS_BY_STATE)) {
  test(`camera ${state}`, async ({ server, hostel, openApp, capture, t }) => {
    const guestPage = await openApp(await createUser(server), {
      deviceSettings,
    });
    await getText(guestPage, t("joinStay.scan")).click();
    await getText(guestPage, t(`camera.${state}`)).waitFor();
    await capture(guestPage, `join-scanner-${state}`);

    const staffPage = await openApp(hostel.manager, { deviceSettings });
    await pressButton(staffPage, t("checkInQrScanner.title"));
    await getText(staffPage, t(`camera.${state}`)).waitFor();
    await capture(staffPage, `reception-scanner-${state}`);
  });
}
