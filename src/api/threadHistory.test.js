import range from "lodash/range";
import { buildMessage, buildMessagePage } from "../../test/builders/messages";
import { applyChanges, applyNewMessage, createHistory } from "./threadHistory";

function buildHistory(sequences, pageFields) {
  return createHistory(
    buildMessagePage(
      sequences.map((sequence) => buildMessage(sequence)),
      pageFields,
    ),
  );
}

const listSequences = ({ messages }) =>
  messages.map(({ sequence }) => sequence);

test("a message that arrives over HTTP and the socket is cached once", () => {
  const history = applyNewMessage(buildHistory([1]), buildMessage(2));

  expect(listSequences(applyNewMessage(history, buildMessage(2)))).toEqual([
    2, 1,
  ]);
});

test("messages that arrive out of order are sorted by sequence", () => {
  const history = applyNewMessage(buildHistory([1]), buildMessage(3));

  expect(listSequences(applyNewMessage(history, buildMessage(2)))).toEqual([
    3, 2, 1,
  ]);
});

test("latestSequence does not advance over a gap", () => {
  expect(
    applyNewMessage(buildHistory([1]), buildMessage(3)).latestSequence,
  ).toBe(1);
});

test("a late copy of a message does not undo its hide", () => {
  const hiddenMessage = buildMessage(1, {
    changeSequence: 2,
    status: "hidden",
    text: null,
  });
  const history = applyChanges(
    buildHistory([1]),
    buildMessagePage([hiddenMessage]),
  );

  expect(applyNewMessage(history, buildMessage(1)).messages).toMatchObject([
    { status: "hidden" },
  ]);
});

test("a change to a message below the loaded range is left for its page", () => {
  const history = buildHistory([9, 8], { nextCursor: "8" });
  const changes = buildMessagePage([buildMessage(2, { changeSequence: 10 })]);

  expect(listSequences(applyChanges(history, changes))).toEqual([9, 8]);
});

test("a new message displaces the oldest of 200", () => {
  const history = applyNewMessage(
    buildHistory(range(200, 0)),
    buildMessage(201),
  );

  expect(history.messages).toHaveLength(200);
  expect(history.hasOlderMessages).toBe(true);
});
