import { screen } from "@testing-library/react-native";
import { buildGuestAccount } from "../../../test/builders/account";
import { renderApp } from "../../../test/renderApp";

test("a draft that cannot be stored shows an error", async () => {
  // redux-persist logs each failed write.
  jest.spyOn(console, "error").mockImplementation(() => {});
  const { user, device } = await renderApp({ account: buildGuestAccount() });
  await user.press(await screen.findByRole("button", { name: "Check in" }));
  device.secureStorage.setItem = () => Promise.reject(new Error("ENOSPC"));

  await user.paste(screen.getByLabelText("Document number"), "XDB482913");

  expect(
    await screen.findByText(/^We couldn't save to this phone/),
  ).toBeOnTheScreen();
});
