import { sendApiRequest, sessionExpired } from "./baseQuery";

/** Sends a request with the token "first" that fails with `axiosError` while the session has `tokenAtFailure`. */
async function sendFailingRequest(axiosError, tokenAtFailure = "first") {
  const session = { token: "first" };
  const dispatch = jest.fn();
  const httpClient = {
    async request() {
      session.token = tokenAtFailure;
      throw axiosError;
    },
  };

  const { error } = await sendApiRequest(
    { url: "/me" },
    { dispatch, getState: () => ({ session }), extra: { httpClient } },
  );
  return { error, dispatch };
}

test("a timeout has the code TIMEOUT", async () => {
  const { error } = await sendFailingRequest({ code: "ETIMEDOUT" });

  expect(error.code).toBe("TIMEOUT");
});

test("a 401 for the current token expires the session", async () => {
  const { dispatch } = await sendFailingRequest({ response: { status: 401 } });

  expect(dispatch).toHaveBeenCalledWith(sessionExpired());
});

test("a 401 for an earlier token keeps the current session", async () => {
  const { dispatch } = await sendFailingRequest(
    { response: { status: 401 } },
    "second",
  );

  expect(dispatch).not.toHaveBeenCalled();
});
