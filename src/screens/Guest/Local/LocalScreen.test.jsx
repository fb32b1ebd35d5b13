import { Image } from "react-native";
import { screen, waitFor } from "@testing-library/react-native";
import { buildGuestAccount } from "../../../../test/builders/account";
import { buildHostelProfile, buildTip } from "../../../../test/builders/local";
import { createFakeDevice } from "../../../../test/device/createFakeDevice";
import { createFakeLocation } from "../../../../test/device/fakeLocation";
import { createErrorResponse } from "../../../../test/fakeApiServer";
import { renderApp } from "../../../../test/renderApp";

const findButton = (name) => screen.findByRole("button", { name });
const findOption = (name) => screen.findByRole("radio", { name });

async function openLocal({
  tips = [buildTip()],
  responses,
  promptResult,
} = {}) {
  const app = await renderApp({
    account: buildGuestAccount(),
    device: {
      ...createFakeDevice(),
      location: createFakeLocation({ promptResult }),
    },
    responses: {
      "GET /hostels/hostel-1": buildHostelProfile(),
      "GET /tips": { items: tips, nextCursor: null },
      ...responses,
    },
  });
  await app.user.press(await screen.findByRole("tab", { name: "Local" }));
  return app;
}

test("the list shows distances without asking for location", async () => {
  const { device } = await openLocal();

  expect(await screen.findByText("380 m from hostel")).toBeOnTheScreen();
  expect(device.location.requestPermission).not.toHaveBeenCalled();
});

test("the map shows the guest's position once location is granted", async () => {
  const { user } = await openLocal();

  await user.press(await findOption("Map"));

  expect(await screen.findByLabelText("You are here")).toBeOnTheScreen();
});

test("the map does not ask for location again after a refusal", async () => {
  const { user, device } = await openLocal({ promptResult: "denied" });
  await user.press(await findOption("Map"));
  await screen.findByText("Allow location to see distances.");

  await user.press(await findOption("List"));
  await user.press(await findOption("Map"));

  expect(device.location.requestPermission).toHaveBeenCalledTimes(1);
});

test("after a refusal, the map links to the phone's settings", async () => {
  const { user, device } = await openLocal({ promptResult: "denied" });
  await user.press(await findOption("Map"));

  await user.press(await findButton(/Allow location/));

  expect(device.links.openSettings).toHaveBeenCalledTimes(1);
});

test("a cluster of tips at one position lists them", async () => {
  const { user } = await openLocal({
    tips: [buildTip(), buildTip({ id: "tip-2", title: "Night market" })],
  });
  await user.press(await findOption("Map"));

  await user.press(await findButton("2 tips here"));

  expect(await findButton(/Night market/)).toBeOnTheScreen();
});

test("a category hides the tips of other categories", async () => {
  const { user } = await openLocal({
    tips: [
      buildTip(),
      buildTip({ id: "tip-2", category: "food", title: "Night market" }),
    ],
  });
  await screen.findByText("Plaza Independencia");

  await user.press(await findOption("Food"));

  await waitFor(() =>
    expect(screen.queryByText("Plaza Independencia")).toBeNull(),
  );
  expect(await screen.findByText("Night market")).toBeOnTheScreen();
});

test("Directions hands the tip to the maps app", async () => {
  const { user, device } = await openLocal();
  await user.press(await screen.findByText("Plaza Independencia"));

  await user.press(await findButton("Directions"));

  expect(device.links.openUrl).toHaveBeenCalledWith(
    expect.stringContaining("-34.906500,-56.199760"),
  );
});

test("a tip with no position has no map and no directions", async () => {
  const { user } = await openLocal({
    tips: [buildTip({ lat: null, lng: null })],
  });

  await user.press(await screen.findByText("Plaza Independencia"));

  await screen.findByText("Open all day");
  expect(screen.queryByLabelText("Show on the map")).toBeNull();
  expect(screen.queryByLabelText("Directions")).toBeNull();
});

test("a retry after a server error shows the tips", async () => {
  const { user, fakeApiServer } = await openLocal({
    responses: { "GET /tips": createErrorResponse(500, { code: "INTERNAL" }) },
  });
  const retryButton = await findButton("Try again");
  fakeApiServer.responses["GET /tips"] = { items: [buildTip()] };

  await user.press(retryButton);

  expect(await screen.findByText("Plaza Independencia")).toBeOnTheScreen();
});

test("a tip's list picture is downloaded for offline use", async () => {
  jest.spyOn(Image, "prefetch");
  const { fakeApiServer } = await openLocal({
    tips: [buildTip({ imageUrl: "/images/image-1" })],
  });

  await waitFor(() =>
    expect(Image.prefetch).toHaveBeenCalledWith(
      `${fakeApiServer.url}/images/image-1?size=list`,
    ),
  );
});
