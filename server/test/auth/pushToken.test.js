import { expect, test } from "vitest";
import { findCaller } from "../../src/modules/access/access.service.js";
import { setPushToken } from "../../src/modules/users/sessions.service.js";
import { createUser } from "../factories/users.js";
import { sendDuringWrite } from "../support/concurrentWrite.js";
import { server } from "../support/testServer.js";

test("of two sessions that register one push token at once, the second gets it", async () => {
  const { token } = await createUser(server);
  const caller = await findCaller(server.context, token);
  const secondUser = await createUser(server);

  const response = await sendDuringWrite(server, {
    write: (tx) =>
      setPushToken(server.context, tx, { caller, pushToken: "phone-1" }),
    request: secondUser.patch("/me", { pushToken: "phone-1" }),
  });

  expect(response.body.pushToken).toBe("phone-1");
});
