import { sessionExpired } from "@api/baseQuery";
import { draftsSlice } from "./draftsSlice";
import { signedIn } from "./sessionSlice";

const STATE_WITH_DRAFT = {
  userId: "user-1",
  valuesByKey: { joinStay: { reference: "HH1001" } },
};

function signInAfterExpiry(userId) {
  const actions = [
    sessionExpired(),
    signedIn({ token: "token", user: { id: userId } }),
  ];
  return actions.reduce(draftsSlice.reducer, STATE_WITH_DRAFT).valuesByKey;
}

test("drafts survive an expired session for the same user", () => {
  expect(signInAfterExpiry("user-1")).toEqual({
    joinStay: { reference: "HH1001" },
  });
});

test("another user's sign-in discards the drafts", () => {
  expect(signInAfterExpiry("user-2")).toEqual({});
});
