import times from "lodash-es/times.js";
import { expect } from "vitest";
import { activities } from "../../src/db/schema/activities.js";
import { userBlocks } from "../../src/db/schema/moderation.js";
import { replyTemplates, requests } from "../../src/db/schema/requests.js";
import { users } from "../../src/db/schema/users.js";
import { createActivity, postActivity } from "../factories/activities.js";
import {
  createReplyTemplate,
  createRequest,
  postRequest,
} from "../factories/requests.js";
import { generateEmail } from "../factories/users.js";
import { sendConcurrently } from "../support/concurrentWrite.js";
import { server } from "../support/testServer.js";
import { test } from "./chatFixtures.js";

async function insertBlocks(user, blockCount) {
  const blockedUsers = await server.db
    .insert(users)
    .values(
      times(blockCount, () => ({
        email: generateEmail(),
        createdAt: server.clock.now(),
      })),
    )
    .returning();
  await server.db
    .insert(userBlocks)
    .values(
      blockedUsers.map(({ id }) => ({ userId: user.id, blockedUserId: id })),
    );
}

test("refuses a 31st activity in a day that is concurrent with the 30th", async ({
  ana,
}) => {
  await Promise.all(times(29, () => createActivity(ana)));

  const [first, second] = await sendConcurrently(server, {
    tables: [activities],
    requests: [postActivity(ana), postActivity(ana)],
  });

  expect(first.status).toBe(201);
  expect(second.body.code).toBe("TOO_MANY_ACTIVITIES");
});

test("refuses a 21st unresolved request that is concurrent with the 20th", async ({
  ana,
}) => {
  await Promise.all(times(19, () => createRequest(ana)));

  const [first, second] = await sendConcurrently(server, {
    tables: [requests],
    requests: [postRequest(ana), postRequest(ana)],
  });

  expect(first.status).toBe(201);
  expect(second.body.code).toBe("TOO_MANY_OPEN_REQUESTS");
});

test("refuses a 51st reply template that is concurrent with the 50th", async ({
  hostel,
  mia,
}) => {
  await Promise.all(times(49, () => createReplyTemplate(hostel, "On my way")));
  const body = { hostelId: hostel.id, text: "Done" };

  const [first, second] = await sendConcurrently(server, {
    tables: [replyTemplates],
    requests: times(2, () => mia.post("/reply-templates", body)),
  });

  expect(first.status).toBe(201);
  expect(second.body.code).toBe("TOO_MANY_REPLY_TEMPLATES");
});

test("refuses a 201st block that is concurrent with the 200th", async ({
  ana,
  tom,
  mia,
}) => {
  await insertBlocks(ana, 199);

  const [first, second] = await sendConcurrently(server, {
    tables: [userBlocks],
    requests: [tom, mia].map(({ id }) => ana.put(`/me/blocks/${id}`)),
  });

  expect(first.status).toBe(204);
  expect(second.body.code).toBe("TOO_MANY_BLOCKS");
});

test("repeating the 200th block succeeds", async ({ ana, tom }) => {
  await insertBlocks(ana, 199);
  await ana.put(`/me/blocks/${tom.id}`);

  const response = await ana.put(`/me/blocks/${tom.id}`);

  expect(response.status).toBe(204);
});
