import { createStaff } from "../../server/test/factories/hostels.js";
import {
  createMessage,
  markRead,
} from "../../server/test/factories/messages.js";
import { createRequest } from "../../server/test/factories/requests.js";
import { createGuest } from "../../server/test/factories/stays.js";
import { LONG_NAME, THREAD_MESSAGES_URL } from "../support/chatSteps.js";
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
} from "../support/phone.js";
import { test } from "./fixtures.js";

test("staff inbox", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.staff);
  await openTab(page, t("inbox.title"));
  await getButton(page, /Reading light is broken/).waitFor();
  await capture(page, "staff-inbox-requests");
  await pressButton(page, /Reading light is broken/);
  await getButton(page, "On my way up with a new bulb.").waitFor();
  await capture(page, "staff-inbox-request");
  await pressButton(page, t("common.back"));

  await selectOption(page, t("staffInbox.chats"));
  await getButton(page, /surfboard/).waitFor();
  await capture(page, "staff-inbox-chats");
  await pressButton(page, t("guestPicker.title"));
  await getButton(page, /Jonas Keller/).waitFor();
  await capture(page, "staff-inbox-guest-picker");
  await pressButton(page, /Yuna Seo/);
  await getText(page, "Bottom please, if there is one").waitFor();
  await capture(page, "staff-inbox-chat");
  await pressButton(page, t("replyTemplates.title"));
  await getButton(page, "On my way up now.").waitFor();
  await capture(page, "staff-inbox-reply-sheet");
  await pressSheetButton(page, t("replyTemplates.manage"));
  const deleteButton = getButton(
    page,
    `${t("common.delete")}: On my way up now.`,
  );
  await deleteButton.waitFor();
  await capture(page, "staff-inbox-reply-templates");
  await deleteButton.click();
  await getText(page, t("replyTemplates.deleteTitle")).waitFor();
  await capture(page, "staff-inbox-reply-template-delete");
});

test("staff inbox loading, error and empty", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(hostel.manager);

  await captureLoadStates(page, "staff-inbox-requests", {
    url: /\/staff-inbox\/requests/,
    open: () => openTab(page, t("inbox.title")),
  });
  await getText(page, t("staffInbox.emptyTitles.active")).waitFor();
  await capture(page, "staff-inbox-requests-empty");

  await captureLoadStates(page, "staff-inbox-chats", {
    url: /\/staff-inbox\/chats/,
    open: () => selectOption(page, t("staffInbox.chats")),
  });
  await getText(page, t("staffInbox.emptyChatsTitle")).waitFor();
  await capture(page, "staff-inbox-chats-empty");

  await captureLoadStates(page, "staff-inbox-guest-picker", {
    url: /\/staff-inbox\/recipients/,
    open: () => pressButton(page, t("staffInbox.startChat")),
  });
  await getText(page, t("guestPicker.emptyTitle")).waitFor();
  await capture(page, "staff-inbox-guest-picker-empty");
});

test("a request and a chat of a guest with a long name", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  await createRequest(await createGuest(hostel, { displayName: LONG_NAME }));
  const page = await openApp(hostel.manager);
  await openTab(page, t("inbox.title"));
  await getButton(page, /Reading light is broken/).waitFor();
  await capture(page, "staff-inbox-requests-long-name");

  await captureLoadStates(page, "staff-inbox-request", {
    url: "**/requests/*",
    open: () => pressButton(page, /Reading light is broken/),
  });
  await getButton(page, t("staffInbox.resolve")).waitFor();
  await capture(page, "staff-inbox-request-open");
  await pressButton(page, t("staffInbox.resolve"));
  await getButton(page, t("staffInbox.reopen")).waitFor();
  await capture(page, "staff-inbox-request-resolved");
  await pressButton(page, t("common.back"));

  await pressButton(page, t("guestPicker.title"));
  await captureLoadStates(page, "staff-inbox-chat", {
    url: THREAD_MESSAGES_URL,
    open: () => pressButton(page, new RegExp(LONG_NAME)),
  });
  await getText(page, t("staffInbox.emptyThreadTitle")).waitFor();
  await capture(page, "staff-inbox-chat-empty");
});

test("reply templates loading, error and empty", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  await createRequest(await createGuest(hostel));
  const page = await openApp(hostel.manager);
  await openTab(page, t("inbox.title"));

  await captureLoadStates(page, "staff-inbox-reply-templates", {
    url: /\/reply-templates/,
    async open() {
      await pressButton(page, /Reading light is broken/);
      await pressButton(page, t("replyTemplates.title"));
      await pressSheetButton(page, t("replyTemplates.manage"));
    },
  });
  await getText(page, t("replyTemplates.emptyTitle")).waitFor();
  await capture(page, "staff-inbox-reply-templates-empty");
});

test("booking notes", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const text = "Bottom bunk by the window, as requested.";
  await createGuest(hostel);
  const page = await openApp(hostel.manager);
  await pressButton(page, /Lopez/);

  await captureLoadStates(page, "staff-inbox-notes", {
    url: /\/notes/,
    open: () => pressButton(page, new RegExp(t("booking.notes"))),
  });
  await getText(page, t("bookingNotes.emptyTitle")).waitFor();
  await capture(page, "staff-inbox-notes-empty");

  await pressButton(page, t("bookingNotes.add"));
  await fillField(page, t("bookingNotes.text"), text);
  await capture(page, "staff-inbox-note-form");
  await pressSheetButton(page, t("common.save"));
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await getText(page, text).waitFor();
  await capture(page, "staff-inbox-notes");
});

test("a chat that a colleague has answered", async ({
  hostel,
  openApp,
  capture,
  t,
}) => {
  const guest = await createGuest(hostel);
  const { staffThreadId } = guest.stay;
  await createMessage(guest, staffThreadId, "Do you have towels?");
  await markRead(
    hostel.manager,
    await createMessage(hostel.manager, staffThreadId, "Yes, at the desk."),
  );
  await createMessage(guest, staffThreadId, "And a hair dryer?");

  const page = await openApp(await createStaff(hostel));
  await openTab(page, t("inbox.title"));
  await selectOption(page, t("staffInbox.chats"));
  await pressButton(page, /Ana Lopez/);
  await getText(page, t("chat.unreadDivider")).waitFor();
  await capture(page, "staff-inbox-chat-colleague");
});
