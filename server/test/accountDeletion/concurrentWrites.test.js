import { eq } from "drizzle-orm";
import { describe, expect } from "vitest";
import { activities } from "../../src/db/schema/activities.js";
import { images } from "../../src/db/schema/images.js";
import { notifications } from "../../src/db/schema/notifications.js";
import { encodeImage } from "../../src/modules/images/imageEncoding.js";
import { insertImage } from "../../src/modules/images/images.service.js";
import { appendMessage } from "../../src/modules/threads/messages.service.js";
import {
  assertUserExists,
  deleteUser,
} from "../../src/modules/users/users.service.js";
import { createSubmittedCheckIn, postCheckIn } from "../factories/checkIns.js";
import { getActiveForm } from "../factories/feedback.js";
import { createJpeg } from "../factories/images.js";
import { createMessage, postMessage } from "../factories/messages.js";
import { createApiClient } from "../factories/users.js";
import { test } from "../messaging/chatFixtures.js";
import {
  sendConcurrently,
  sendDuringWrite,
} from "../support/concurrentWrite.js";
import { listTablesContaining } from "../support/tableScan.js";
import { server } from "../support/testServer.js";

const sendDuringDeletion = (user, request) =>
  sendDuringWrite(server, { write: (tx) => deleteUser(tx, user.id), request });

async function insertStayPhoto(db, { id: stayId, hostelId }) {
  const encodedImage = await encodeImage(await createJpeg());
  await insertImage(server.context, db, { hostelId, stayId, encodedImage });
}

const countStayPhotos = (stay) =>
  server.db.$count(images, eq(images.stayId, stay.id));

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
  const response = await sendDuringDeletion(ana, postMessage(ana, hostel.id));

  expect(response.status).toBe(401);
});

test("feedback that waits for its author's deletion answers 401", async ({
  hostel,
  ana,
}) => {
  const form = await getActiveForm(ana, { hostelId: hostel.id });

  const response = await sendDuringDeletion(
    ana,
    ana.post("/feedback", {
      stayId: ana.stay.id,
      formId: form.id,
      overallScore: 5,
      answers: { improvement: "More hammocks." },
    }),
  );

  expect(response.status).toBe(401);
});

test("the deletion waits for a write that has passed assertUserExists", async ({
  ana,
}) => {
  const response = await sendDuringWrite(server, {
    write: (tx) => assertUserExists(tx, ana.id),
    request: ana.delete("/me"),
  });

  expect(response.status).toBe(204);
});

test("a check-in that commits during the deletion is erased", async ({
  ana,
}) => {
  await sendConcurrently(server, {
    tables: [notifications],
    requests: [
      postCheckIn(ana, { docNumber: "CONCURRENT1" }),
      ana.delete("/me"),
    ],
  });

  expect(await listTablesContaining(server, "CONCURRENT1")).toEqual([]);
});

test("a photo that commits during the deletion is erased", async ({ ana }) => {
  await sendDuringWrite(server, {
    write: (tx) => insertStayPhoto(tx, ana.stay),
    request: ana.delete("/me"),
  });

  expect(await countStayPhotos(ana.stay)).toBe(0);
});

test("a photo whose upload ends after the deletion is erased 10 minutes later", async ({
  ana,
}) => {
  await ana.delete("/me");
  await insertStayPhoto(server.db, ana.stay);

  await server.advanceTime({ minutes: 10 });
  await server.runJobs();

  expect(await countStayPhotos(ana.stay)).toBe(0);
});

test("a sign-in during the deletion opens an empty account", async ({
  ana,
}) => {
  const { email } = ana;
  const client = createApiClient(server);
  await client.post("/auth/code", { email });
  const code = server.smtp.getLatestCode(email);

  const [, signInResponse] = await sendConcurrently(server, {
    tables: [activities],
    requests: [ana.delete("/me"), client.post("/auth/verify", { email, code })],
  });

  expect(signInResponse.body.user).toMatchObject({ email, displayName: "" });
});

test("a deadlock with the confirmation of a check-in fails neither request", async ({
  hostel,
  ana,
}) => {
  const { id } = await createSubmittedCheckIn(ana);

  const [confirmation, deletion] = await sendConcurrently(server, {
    tables: [notifications],
    requests: [
      hostel.manager.post(`/checkins/${id}/confirm`),
      ana.delete("/me"),
    ],
  });

  // PostgreSQL chooses which transaction runs again, and so which one is first.
  expect(confirmation.status).toBeOneOf([200, 404]);
  expect(deletion.status).toBe(204);
});

describe("a write that waits for the deletion of its target user", () => {
  const USER_NOT_FOUND = { status: 404, body: { code: "USER_NOT_FOUND" } };

  test("answers 404 to a block", async ({ hostel, ana }) => {
    const request = hostel.manager.put(`/me/blocks/${ana.id}`);

    expect(await sendDuringDeletion(ana, request)).toMatchObject(
      USER_NOT_FOUND,
    );
  });

  test("answers 404 to a mute", async ({ hostel, ana }) => {
    const request = hostel.manager.put(`/hostels/${hostel.id}/mutes/${ana.id}`);

    expect(await sendDuringDeletion(ana, request)).toMatchObject(
      USER_NOT_FOUND,
    );
  });

  test("answers 404 to a report", async ({ hostel, ana }) => {
    const { id } = await createMessage(ana, hostel.id);
    const request = hostel.manager.put(`/messages/${id}/report`, {
      reason: "spam",
    });

    expect(await sendDuringDeletion(ana, request)).toMatchObject(
      USER_NOT_FOUND,
    );
  });

  test("answers 404 to an invite", async ({ hostel, ana }) => {
    const request = hostel.manager.post("/invites", {
      hostelId: hostel.id,
      email: ana.email,
      role: "staff",
    });

    expect(await sendDuringDeletion(ana, request)).toMatchObject(
      USER_NOT_FOUND,
    );
  });
});
