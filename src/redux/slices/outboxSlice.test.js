import { REHYDRATE } from "redux-persist";
import storageKeys from "@utils/storageKeys";
import { outboxSlice } from "./outboxSlice";
import { signedIn, signedOut } from "./sessionSlice";

const STATE = {
  messages: [
    { id: "message-1", authorId: "user-1", deliveryStatus: "sending" },
  ],
};

test.each([
  ["a sign-out", signedOut(), 0],
  ["another user's sign-in", signedIn({ user: { id: "user-2" } }), 0],
  ["the author's sign-in", signedIn({ user: { id: "user-1" } }), 1],
])(
  "after %s the outbox holds only the current user's messages",
  (name, action, expectedCount) => {
    expect(outboxSlice.reducer(STATE, action).messages).toHaveLength(
      expectedCount,
    );
  },
);

test("a send that a restart interrupted becomes a failed send", () => {
  const action = { type: REHYDRATE, key: storageKeys.outbox, payload: STATE };

  expect(outboxSlice.reducer(undefined, action).messages).toMatchObject([
    { deliveryStatus: "failed" },
  ]);
});
