import { expect } from "vitest";
import { appendMessage } from "../../src/modules/threads/messages.service.js";
import { deleteUser } from "../../src/modules/users/users.service.js";
import { getActiveForm } from "../factories/feedback.js";
import { postMessage } from "../factories/messages.js";
import { test } from "../messaging/chatFixtures.js";
import { sendDuringWrite } from "../support/concurrentWrite.js";
import { listTablesContaining } from "../support/tableScan.js";
import { server } from "../support/testServer.js";

test("a message that commits during its author's deletion is erased", async ({
  hostel,
  ana,
}) => {
  const response = await sendDuringWrite(server, {
    write: (tx) =>
      appendMessage(server.context, tx, {
        caller: { userId: ana.id, user: ana },
        access: { isStaff: false, blockedUserIds: [] },
        threadId: hostel.id,
        text: "CONCURRENT_MESSAGE",
      }),
    request: ana.delete("/me"),
  });

  expect(response.status).toBe(204);
  expect(await listTablesContaining(server, "CONCURRENT_MESSAGE")).toEqual([]);
});

test("a message that waits for its author's deletion answers 401", async ({
  hostel,
  ana,
}) => {
  const response = await sendDuringWrite(server, {
    write: (tx) => deleteUser(tx, ana.id),
    request: postMessage(ana, hostel.id),
  });

  expect(response.status).toBe(401);
});

test("feedback that waits for its author's deletion answers 401", async ({
  hostel,
  ana,
}) => {
  const form = await getActiveForm(ana, { hostelId: hostel.id });

  const response = await sendDuringWrite(server, {
    write: (tx) => deleteUser(tx, ana.id),
    request: ana.post("/feedback", {
      stayId: ana.stay.id,
      formId: form.id,
      overallScore: 5,
      answers: { improvement: "More hammocks." },
    }),
  });

  expect(response.status).toBe(401);
});
