import { screen } from "@testing-library/react-native";
import { buildGuestAccount } from "../../../test/builders/account";
import { createFakeDevice } from "../../../test/device/createFakeDevice";
import { renderApp } from "../../../test/renderApp";

async function openCountrySheet(device) {
  const { user } = await renderApp({ account: buildGuestAccount(), device });
  await user.press(await screen.findByRole("button", { name: "Check in" }));
  await user.press(await screen.findByLabelText("Nationality: Choose"));
  return user;
}

test("selects a searched option", async () => {
  const user = await openCountrySheet();

  await user.paste(screen.getByLabelText("Search countries"), "urug");
  await user.press(await screen.findByRole("radio", { name: "Uruguay" }));

  expect(await screen.findByLabelText("Nationality: Uruguay")).toBeVisible();
});

test("suggests the phone's region without selecting it", async () => {
  const device = createFakeDevice();
  device.locale.getCountryCode.mockReturnValue("ZW");

  await openCountrySheet(device);

  expect(
    await screen.findByRole("heading", { name: "Suggested" }),
  ).toBeVisible();
  expect(
    screen.getAllByRole("radio", { name: "Zimbabwe" })[0],
  ).not.toBeChecked();
});

test("says when no option matches", async () => {
  const user = await openCountrySheet();

  await user.paste(screen.getByLabelText("Search countries"), "atlantis");

  expect(await screen.findByText("No matches")).toBeVisible();
});

test("clearing the search lists all options again", async () => {
  const user = await openCountrySheet();
  await user.paste(screen.getByLabelText("Search countries"), "atlantis");

  await user.press(screen.getByRole("button", { name: "Clear search" }));

  expect(
    await screen.findByRole("radio", { name: "Afghanistan" }),
  ).toBeVisible();
});
