import { screen, waitFor } from "@testing-library/react-native";
import {
  buildGuestAccount,
  buildStaffAccount,
} from "../../test/builders/account";
import { createErrorResponse } from "../../test/fakeApiServer";
import { renderApp } from "../../test/renderApp";

test("staff without a stay start on the Dashboard", async () => {
  await renderApp({ account: buildStaffAccount() });

  expect(
    await screen.findByRole("heading", { name: "Dashboard" }),
  ).toBeVisible();
});

test("a 401 returns to sign-in", async () => {
  await renderApp({
    account: buildGuestAccount(),
    responses: {
      "GET /me": createErrorResponse(401, { code: "UNAUTHENTICATED" }),
    },
  });

  expect(
    await screen.findByRole("button", { name: "Send me a code" }),
  ).toBeVisible();
});

test("a failed first load offers a retry", async () => {
  const { user, fakeApiServer } = await renderApp({
    account: buildGuestAccount(),
    responses: {
      "GET /me": createErrorResponse(500, { code: "INTERNAL_ERROR" }),
    },
  });
  await waitFor(() =>
    expect(fakeApiServer.listRequests("GET /me")).not.toEqual([]),
  );
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  fakeApiServer.responses["GET /me"] = buildGuestAccount();

  await user.press(retryButton);

  expect(await screen.findByText("Thu 14 Mar")).toBeVisible();
});

test("a restart draws Home from the cache before any request returns", async () => {
  const { device } = await renderApp({ account: buildGuestAccount() });
  await waitFor(() => expect(device.storage.readAllText()).toContain("HH1001"));

  await renderApp({
    device,
    responses: { "GET /me": () => new Promise(() => {}) },
  });

  expect(await screen.findByText("Thu 14 Mar")).toBeVisible();
});

test("signing out leaves no account data in either storage", async () => {
  const { user, device } = await renderApp({
    account: buildGuestAccount(),
    responses: { "DELETE /auth/session": {} },
  });
  await user.press(await screen.findByRole("button", { name: "Check in" }));
  await user.paste(
    await screen.findByLabelText("Document number"),
    "XDB482913",
  );
  await waitFor(() =>
    expect(device.secureStorage.readAllText()).toContain("XDB482913"),
  );
  await user.press(screen.getByRole("button", { name: "Back" }));
  await user.press(screen.getByRole("button", { name: "Profile" }));

  await user.press(screen.getByRole("button", { name: "Sign out" }));
  await user.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));

  const readStoredText = () =>
    device.storage.readAllText() + device.secureStorage.readAllText();
  await waitFor(() =>
    expect(readStoredText()).not.toMatch(
      /XDB482913|session-token|Lopez|ana@example|Seaside|user-1/,
    ),
  );
});
