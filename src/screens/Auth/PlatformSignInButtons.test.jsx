import { screen, waitFor } from "@testing-library/react-native";
import { createErrorResponse } from "../../../test/fakeApiServer";
import { renderApp } from "../../../test/renderApp";

const RESPONSES = {
  "GET /app-config": {
    signInProviders: { ios: ["apple"], android: ["google"] },
    termsUrl: null,
    privacyUrl: "https://hostel.example/privacy",
  },
  "POST /auth/platform/start": {
    authorizationRequest: {},
    rawNonce: "raw-nonce",
  },
  "POST /auth/platform/verify": createErrorResponse(403, {
    code: "PLATFORM_SIGN_IN_FAILED",
  }),
};

const findAppleButton = () =>
  screen.findByRole("button", { name: "Continue with Apple" });

test("shows only the providers configured for the phone's platform", async () => {
  await renderApp({ responses: RESPONSES });

  expect(await findAppleButton()).toBeVisible();
  expect(screen.queryByText("Continue with Google")).toBeNull();
});

test("shows only the configured legal links", async () => {
  await renderApp({ responses: RESPONSES });

  expect(await screen.findByText("Privacy Policy")).toBeVisible();
  expect(screen.queryByText("Terms")).toBeNull();
});

test("a rejected sign-in suggests the email code", async () => {
  const { user } = await renderApp({ responses: RESPONSES });

  await user.press(await findAppleButton());

  expect(
    await screen.findByText(
      "That sign-in didn't work. Try again, or use your email.",
    ),
  ).toBeVisible();
});

test("a cancelled sign-in shows no error", async () => {
  const { user, device } = await renderApp({ responses: RESPONSES });
  const { requestAuthorization } = device.platformSignIn;
  requestAuthorization.mockResolvedValue(null);

  await user.press(await findAppleButton());
  await waitFor(() => expect(requestAuthorization).toHaveBeenCalled());
  await screen.findByRole("button", {
    name: "Continue with Apple",
    busy: false,
  });

  expect(screen.queryByText(/try again/i)).toBeNull();
});
