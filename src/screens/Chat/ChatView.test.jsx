import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildGuestAccount } from "../../../test/builders/account";
import {
  buildMessage,
  buildMessagePage,
} from "../../../test/builders/messages";
import { createErrorResponse } from "../../../test/fakeApiServer";
import { renderApp } from "../../../test/renderApp";

const LIST_OPERATION = "GET /threads/stay-1/messages";
const SEND_OPERATION = "POST /threads/stay-1/messages";
const FAILING_SEND = {
  [SEND_OPERATION]: createErrorResponse(500, { code: "INTERNAL_ERROR" }),
};
const READ_THREAD = {
  [LIST_OPERATION]: buildMessagePage([buildMessage(1)], {
    lastReadSequence: 1,
  }),
};

async function openChat(responses) {
  const app = await renderApp({
    account: buildGuestAccount(),
    responses: {
      [LIST_OPERATION]: buildMessagePage([buildMessage(1)]),
      ...responses,
    },
  });
  await app.user.press(await screen.findByRole("tab", { name: "Inbox" }));
  await app.user.press(await screen.findByRole("radio", { name: "Chat" }));

  // GiftedChat renders its list only after a layout event.
  fireEvent(await screen.findByTestId("GC_WRAPPER"), "layout", {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await screen.findByText("Message 1");
  await waitFor(() =>
    expect(app.fakeApiServer.io.sockets.sockets.size).toBe(1),
  );
  return app;
}

async function sendText(user, text) {
  await user.paste(screen.getByLabelText("Message reception"), text);
  await user.press(screen.getByRole("button", { name: "Send" }));
}

/** AppText builds a new style array on each render, so the same array means that the row did not render. */
const getRenderedStyle = (text) => screen.getByText(text).props.style;

/** Oldest first, as on screen. */
const listRowTexts = () =>
  screen
    .getAllByText(/^(Message \d+|New messages)$/)
    .map(({ children }) => children.join(""))
    .reverse();

test("typing does not re-render a message", async () => {
  const { user } = await openChat();
  const initialStyle = getRenderedStyle("Message 1");

  await user.type(screen.getByLabelText("Message reception"), "Hi");

  expect(screen.getByLabelText("Message reception")).toHaveDisplayValue("Hi");
  expect(getRenderedStyle("Message 1")).toBe(initialStyle);
});

test("a new message does not re-render the others", async () => {
  const { fakeApiServer } = await openChat();
  const initialStyle = getRenderedStyle("Message 1");

  fakeApiServer.io.emit("message:new", buildMessage(2));

  await screen.findByText("Message 2");
  expect(getRenderedStyle("Message 1")).toBe(initialStyle);
});

test("a fetch that reports the thread as read keeps the unread divider", async () => {
  const { fakeApiServer } = await openChat();
  fakeApiServer.responses[LIST_OPERATION] = buildMessagePage(
    [buildMessage(2)],
    {
      lastReadSequence: 2,
    },
  );

  fakeApiServer.io.emit("access:update");

  await screen.findByText("Message 2");
  expect(listRowTexts()).toEqual(["New messages", "Message 1", "Message 2"]);
});

test("the unread divider skips the user's own messages", async () => {
  await openChat({
    [LIST_OPERATION]: buildMessagePage([
      buildMessage(2),
      buildMessage(1, { authorId: "user-1" }),
    ]),
  });

  expect(listRowTexts()).toEqual(["Message 1", "New messages", "Message 2"]);
});

test("a message that arrives in the open thread has no unread divider", async () => {
  const { fakeApiServer } = await openChat(READ_THREAD);

  fakeApiServer.io.emit("message:new", buildMessage(2));

  await screen.findByText("Message 2");
  expect(listRowTexts()).toEqual(["Message 1", "Message 2"]);
});

test("a message that arrives after a gap in the sequences has no unread divider", async () => {
  const { fakeApiServer } = await openChat(READ_THREAD);
  fakeApiServer.responses[LIST_OPERATION] = buildMessagePage([
    buildMessage(2),
    buildMessage(3),
  ]);

  fakeApiServer.io.emit("message:new", buildMessage(3));

  await screen.findByText("Message 2");
  expect(listRowTexts()).toEqual(["Message 1", "Message 2", "Message 3"]);
});

test("a message that a reconnect fetches has the unread divider", async () => {
  const { fakeApiServer } = await openChat(READ_THREAD);
  fakeApiServer.responses[LIST_OPERATION] = buildMessagePage([buildMessage(2)]);

  fakeApiServer.io.emit("access:update");

  await screen.findByText("New messages");
  expect(listRowTexts()).toEqual(["Message 1", "New messages", "Message 2"]);
});

test("a tap on a link in a message opens it", async () => {
  const { user, device, fakeApiServer } = await openChat();
  const text = "The map is at https://example.com/map.";
  fakeApiServer.io.emit("message:new", buildMessage(2, { text }));

  await user.press(await screen.findByText("https://example.com/map"));

  expect(device.links.openUrl).toHaveBeenCalledWith("https://example.com/map");
});

test("a second message shows at once and waits for the first one's response", async () => {
  const { user, fakeApiServer } = await openChat({
    [SEND_OPERATION]: () => new Promise(() => {}),
  });

  await sendText(user, "First");
  await sendText(user, "Second");

  expect(screen.getByText("Second")).toBeOnTheScreen();
  await waitFor(() =>
    expect(fakeApiServer.listRequests(SEND_OPERATION)).toMatchObject([
      { body: { text: "First" } },
    ]),
  );
});

test("a retry repeats the failed message's id", async () => {
  const { user, fakeApiServer } = await openChat(FAILING_SEND);
  await sendText(user, "Hello");

  await user.press(await screen.findByRole("button", { name: "Try again" }));

  await waitFor(() =>
    expect(fakeApiServer.listRequests(SEND_OPERATION)).toHaveLength(2),
  );
  const [firstAttempt, retry] = fakeApiServer.listRequests(SEND_OPERATION);
  expect(retry.body.id).toBe(firstAttempt.body.id);
});

test("a failed message has no retry once the thread is read-only", async () => {
  const { user, fakeApiServer } = await openChat(FAILING_SEND);
  await sendText(user, "Hello");
  await screen.findByRole("button", { name: "Try again" });
  fakeApiServer.responses[LIST_OPERATION] = buildMessagePage([], {
    postRestriction: "STAY_NOT_ACTIVE",
  });

  fakeApiServer.io.emit("access:update");

  await screen.findByText("This stay has ended, so the chat is read-only.");
  expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
});

test("a failed message's menu offers no enabled retry offline", async () => {
  const { user, device } = await openChat(FAILING_SEND);
  await sendText(user, "Hello");
  await screen.findByText("Not sent");
  act(() => device.connectivity.disconnectListener());

  await user.press(screen.getByText("Hello"));

  await screen.findByRole("button", { name: "Delete", disabled: false });
  expect(
    screen.queryByRole("button", { name: "Try again", disabled: false }),
  ).toBeNull();
});

test("a gap in the socket's sequences is fetched", async () => {
  const { fakeApiServer } = await openChat();
  fakeApiServer.responses[LIST_OPERATION] = buildMessagePage([
    buildMessage(2),
    buildMessage(3),
  ]);

  fakeApiServer.io.emit("message:new", buildMessage(3));

  expect(await screen.findByText("Message 2")).toBeOnTheScreen();
});

test("more changes than one catch-up holds replace the cache with the newest page", async () => {
  const { fakeApiServer } = await openChat();
  fakeApiServer.responses[LIST_OPERATION] = ({ query }) =>
    query.afterSequence
      ? buildMessagePage([buildMessage(2)], { nextCursor: "2" })
      : buildMessagePage([buildMessage(900)]);

  fakeApiServer.io.emit("access:update");

  await screen.findByText("Message 900");
  expect(screen.queryByText("Message 1")).toBeNull();
});
