import { createMessage } from "../server/test/factories/messages.js";
import {
  createRequest,
  uploadRequestPhoto,
} from "../server/test/factories/requests.js";
import { createGuest } from "../server/test/factories/stays.js";
import { waitUntilPersisted } from "./support/chatSteps.js";
import { expect, test } from "./support/fixtures.js";
import { openTab, pressButton, pressSheetButton } from "./support/phone.js";

const CENTER = { x: 195, y: 422 };

async function openPhotoViewer({ hostel, openApp }) {
  const guest = await createGuest(hostel);
  const request = await createRequest(guest, {
    photoId: await uploadRequestPhoto(guest),
  });

  const page = await openApp(guest, { hasTouch: true });
  await openTab(page, "Inbox");
  await pressButton(page, /Reading light is broken/);
  await pressButton(page, "Open photo");
  await page.getByRole("dialog").locator("img").waitFor({ state: "attached" });
  return { page, request };
}

async function getPhotoScale(page) {
  const { width } = await page.getByRole("dialog").locator("img").boundingBox();
  return width / page.viewportSize().width;
}

async function pinchOutward(page) {
  const devToolsSession = await page.context().newCDPSession(page);
  const dispatchTouches = (type, offsets) =>
    devToolsSession.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: offsets.map((offset) => ({
        ...CENTER,
        x: CENTER.x + offset,
      })),
    });

  await dispatchTouches("touchStart", [-30, 30]);
  for (let offset = 40; offset <= 150; offset += 10) {
    await dispatchTouches("touchMove", [-offset, offset]);
  }
  await dispatchTouches("touchEnd", []);
}

test("a double tap zooms in on the photo", async ({ hostel, openApp }) => {
  const { page } = await openPhotoViewer({ hostel, openApp });

  await page.mouse.dblclick(CENTER.x, CENTER.y);

  await expect.poll(() => getPhotoScale(page)).toBe(3);
});

test("a pinch zooms in on the photo", async ({ hostel, openApp }) => {
  const { page } = await openPhotoViewer({ hostel, openApp });

  await pinchOutward(page);

  await expect.poll(() => getPhotoScale(page)).toBeGreaterThan(2);
});

test("the close button closes the viewer", async ({ hostel, openApp }) => {
  const { page } = await openPhotoViewer({ hostel, openApp });

  await pressSheetButton(page, "Close");

  await expect(page.getByRole("dialog")).toBeHidden();
});

// In the preview, Escape calls the onRequestClose that Android's back button calls.
test("the back button closes the viewer", async ({ hostel, openApp }) => {
  const { page } = await openPhotoViewer({ hostel, openApp });

  await page.keyboard.press("Escape");

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a viewed photo is not persisted", async ({ hostel, openApp }) => {
  const { page, request } = await openPhotoViewer({ hostel, openApp });

  const reply = await createMessage(hostel.manager, request.id);
  await waitUntilPersisted(page, reply.id);

  expect(
    await page.evaluate(() => JSON.stringify(sessionStorage)),
  ).not.toContain("data:image");
});
