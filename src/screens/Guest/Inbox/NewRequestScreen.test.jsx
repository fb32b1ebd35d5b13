import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildGuestAccount } from "../../../../test/builders/account";
import { renderApp } from "../../../../test/renderApp";

const PHOTO_URI = "file:///cache/window.jpg";

async function openForm(device) {
  const app = await renderApp({ account: buildGuestAccount(), device });
  await app.user.press(await screen.findByRole("tab", { name: "Inbox" }));
  await app.user.press(
    await screen.findByRole("button", { name: "New request" }),
  );
  return app;
}

async function pickPhoto({ user, device }) {
  device.photoPicker.pickPhoto.mockResolvedValue({
    uri: PHOTO_URI,
    file: { uri: PHOTO_URI, name: "window.jpg", type: "image/jpeg" },
  });
  await user.press(await screen.findByRole("button", { name: "Gallery" }));
}

test("a draft keeps its photo through a restart", async () => {
  const app = await openForm();
  await pickPhoto(app);
  await waitFor(() =>
    expect(app.device.storage.readAllText()).toContain(PHOTO_URI),
  );

  await openForm(app.device);

  expect(await screen.findByLabelText("Photo")).toHaveProp("source", {
    uri: PHOTO_URI,
  });
});

test("a photo whose file is gone is replaced by a notice", async () => {
  await pickPhoto(await openForm());

  fireEvent(await screen.findByLabelText("Photo"), "error");

  expect(await screen.findByText(/^Your photo is no longer/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText("Photo")).toBeNull());
});
