import fs from "node:fs";
import path from "node:path";
import {
  createRequest,
  uploadRequestPhoto,
} from "../../server/test/factories/requests.js";
import { createGuest } from "../../server/test/factories/stays.js";
import {
  attachPhoto,
  failNextSend,
  THREAD_MESSAGES_URL,
} from "../support/chatSteps.js";
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
  setOffline,
} from "../support/phone.js";
import { captureSegmentStates } from "./chatSegments.js";
import { test } from "./fixtures.js";

const PHOTO_PATH = path.join(
  import.meta.dirname,
  "../../src/assets/images/source/default-hostel-cover.jpg",
);

test("guest inbox", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.guests.tom);
  await openTab(page, t("inbox.title"));
  await getText(page, "Reading light is broken").waitFor();
  await capture(page, "inbox-requests");
  await pressButton(page, /Reading light is broken/);
  await getButton(page, "On my way up with a new bulb.").waitFor();
  await capture(page, "inbox-request");
  await pressButton(page, t("common.back"));
  await pressButton(page, /Where can I leave my bag/);
  await getButton(page, "In the luggage room behind reception.").waitFor();
  await capture(page, "inbox-request-resolved");
  await pressButton(page, t("common.back"));

  await selectOption(page, t("inbox.notes"));
  await getText(page, /^Padlock 7/).waitFor();
  await capture(page, "inbox-notes");

  await selectOption(page, t("inbox.chat"));
  await failNextSend(page);
  await fillField(page, t("inbox.placeholder"), "Can I check out at noon?");
  await pressButton(page, t("chat.send"));
  await getText(page, t("chat.notSent")).waitFor();
  await capture(page, "inbox-chat-failed");
  await pressButton(page, "Can I check out at noon?");
  await getButton(page, t("common.delete")).waitFor();
  await capture(page, "inbox-chat-failed-actions");
  await pressSheetButton(page, t("common.close"));
  await setOffline(page, true);
  await fillField(page, t("inbox.placeholder"), "Thank you so much");
  await capture(page, "inbox-chat-offline");

  await demo.server.setTime(demo.guests.tom.stay.accessEndsAt);
  await setOffline(page, false);
  await getText(page, t("chat.readOnly.STAY_NOT_ACTIVE")).waitFor();
  await capture(page, "inbox-chat-read-only");
});

test("new request", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(await createGuest(hostel));
  await openTab(page, t("inbox.title"));
  await pressButton(page, t("newRequest.title"));
  await getButton(page, t("newRequest.submit")).waitFor();
  await capture(page, "inbox-new-request");
  await pressButton(page, t("newRequest.submit"));
  await getText(page, t("errors.REQUIRED")).waitFor();
  await capture(page, "inbox-new-request-errors");

  await fillField(page, t("newRequest.text"), "This window does not close");
  await attachPhoto(page, {
    buttonName: t("newRequest.photoSources.library"),
    buffer: fs.readFileSync(PHOTO_PATH),
  });
  await getButton(page, t("photo.remove")).waitFor();
  await page.route("**/requests", (route) => route.abort(), { times: 1 });
  await pressButton(page, t("newRequest.submit"));
  await getText(page, t("errors.NETWORK_ERROR")).waitFor();
  await capture(page, "inbox-new-request-failed");

  await pressButton(page, t("newRequest.submit"));
  await getButton(page, t("request.openPhoto")).waitFor();
  await capture(page, "inbox-request-photo");
  await pressButton(page, t("request.openPhoto"));
  await page.getByRole("dialog").waitFor();
  await capture(page, "inbox-request-photo-viewer");
});

test("a draft whose photo is gone", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(await createGuest(hostel));
  await openTab(page, t("inbox.title"));
  await pressButton(page, t("newRequest.title"));
  await setOffline(page, true);
  await attachPhoto(page, {
    buttonName: t("newRequest.photoSources.library"),
    buffer: Buffer.from("unreadable"),
  });
  await getText(page, t("newRequest.photoMissing")).scrollIntoViewIfNeeded();
  await capture(page, "inbox-new-request-photo-missing");
});

test("guest inbox loading, error and empty", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(await createGuest(hostel));
  const segments = [
    {
      name: "requests",
      url: /\/requests\?/,
      emptyKey: "inbox.emptyRequestsTitle",
    },
    {
      name: "chat",
      url: THREAD_MESSAGES_URL,
      emptyKey: "inbox.emptyChatTitle",
    },
    { name: "notes", url: /\/notes/, emptyKey: "bookingNotes.emptyTitle" },
  ];

  await captureSegmentStates(
    { capture, captureLoadStates, t },
    { page, tabName: "inbox", segments },
  );
});

test("request photo loading and error", async ({
  hostel,
  openApp,
  captureLoadStates,
  t,
}) => {
  const guest = await createGuest(hostel);
  await createRequest(guest, { photoId: await uploadRequestPhoto(guest) });
  const page = await openApp(guest);
  await openTab(page, t("inbox.title"));

  await captureLoadStates(page, "inbox-request-photo", {
    url: "**/requests/*/photo",
    open: () => pressButton(page, /Reading light is broken/),
  });
});
