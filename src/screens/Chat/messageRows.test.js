import { buildMessage } from "../../../test/builders/messages";
import { buildMessageRows } from "./messageRows";

function buildRows(messages, historyFields) {
  return buildMessageRows({
    history: { messages, recipientReceipt: null, ...historyFields },
    outboxMessages: [],
    userId: "user-1",
    timezone: "America/Montevideo",
  });
}

test("day separators follow the hostel's time zone", () => {
  const rows = buildRows([
    buildMessage(3, { createdAt: "2030-03-15T03:00:00Z" }),
    buildMessage(2, { createdAt: "2030-03-15T02:59:00Z" }),
    buildMessage(1, { createdAt: "2030-03-14T23:00:00Z" }),
  ]);

  expect(rows.map(({ separatorDate }) => separatorDate)).toEqual([
    "2030-03-15",
    null,
    "2030-03-14",
  ]);
});

test("the read time goes on the newest own message that the receipt covers", () => {
  const ownMessages = [3, 2, 1].map((sequence) =>
    buildMessage(sequence, { authorId: "user-1" }),
  );

  const rows = buildRows(ownMessages, {
    recipientReceipt: { lastReadSequence: 2, readAt: "2030-03-14T13:00:00Z" },
  });

  expect(rows.map(({ readAt }) => readAt)).toEqual([
    null,
    "2030-03-14T13:00:00Z",
    null,
  ]);
});
