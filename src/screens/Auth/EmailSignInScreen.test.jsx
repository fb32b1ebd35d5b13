import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildUser } from "../../../test/builders/account";
import { createErrorResponse } from "../../../test/fakeApiServer";
import { renderApp } from "../../../test/renderApp";

async function requestCode(user, email) {
  await user.paste(await screen.findByLabelText("Email"), email);
  await user.press(screen.getByRole("button", { name: "Send me a code" }));
}

async function enterCode(responses) {
  const app = await renderApp({
    responses: { "POST /auth/code": {}, ...responses },
  });
  await requestCode(app.user, "ana@example.com");
  fireEvent.changeText(
    await screen.findByLabelText("Six-digit code"),
    "482 913",
  );
  return app;
}

const NEW_USER_RESPONSES = {
  "POST /auth/verify": {
    token: "new-token",
    user: buildUser({ displayName: "" }),
  },
  "GET /me": {
    user: buildUser({ displayName: "" }),
    memberships: [],
    stays: [],
  },
};

const INCORRECT_CODE_RESPONSES = {
  "POST /auth/verify": createErrorResponse(422, {
    code: "CODE_INCORRECT",
    fields: { code: ["CODE_INCORRECT"] },
    details: { remainingAttemptCount: 4 },
  }),
};

test("a mistyped address shows an error and sends no request", async () => {
  const { user, fakeApiServer } = await renderApp();

  await requestCode(user, "ana@example");

  expect(
    await screen.findByText("Enter an address like name@example.com."),
  ).toBeVisible();
  expect(fakeApiServer.listRequests("POST /auth/code")).toEqual([]);
});

test("a new user is asked for a display name after the code", async () => {
  await enterCode(NEW_USER_RESPONSES);

  expect(await screen.findByText("What should we call you?")).toBeVisible();
});

test("the session token goes to secure storage only", async () => {
  const { device } = await enterCode(NEW_USER_RESPONSES);

  await waitFor(() =>
    expect(device.secureStorage.readAllText()).toContain("new-token"),
  );
  await waitFor(() => expect(device.storage.readAllText()).toContain("getMe"));
  expect(device.storage.readAllText()).not.toContain("new-token");
});

test("a 422 shows its field error with the error's details", async () => {
  await enterCode(INCORRECT_CODE_RESPONSES);

  expect(
    await screen.findByText("That code isn't right. Tries left: 4."),
  ).toBeVisible();
});

test("a code pasted after an incorrect one replaces it", async () => {
  await enterCode(INCORRECT_CODE_RESPONSES);
  await screen.findByText("That code isn't right. Tries left: 4.");

  fireEvent.changeText(screen.getByLabelText("Six-digit code"), "482913705118");

  expect(await screen.findByDisplayValue("705118")).toBeOnTheScreen();
});
