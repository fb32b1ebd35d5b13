import { like } from "drizzle-orm";
import { expect, test } from "vitest";
import { rateLimits } from "../../src/db/schema/infrastructure.js";
import { createHostel } from "../factories/hostels.js";
import { createBooking } from "../factories/stays.js";
import { createUser, signIn } from "../factories/users.js";
import { server } from "../support/testServer.js";

const postJoin = (user, reference) =>
  user.post("/stays/join", { reference, surname: "Lopez" });
const failJoins = (user, attemptCount) =>
  Promise.all(
    Array.from({ length: attemptCount }, () => postJoin(user, "UNKNOWN")),
  );

test("20 parallel wrong attempts get only 5 lookups", async () => {
  const responses = await failJoins(await createUser(server), 20);

  expect(responses.filter(({ status }) => status === 404)).toHaveLength(5);
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(15);
});

test("the sixth attempt is locked for 15 minutes, even with the correct reference", async () => {
  const { reference } = await createBooking(await createHostel(server));
  const user = await createUser(server);
  await failJoins(user, 5);

  const response = await postJoin(user, reference);

  expect(response.body.code).toBe("JOIN_LOCKED");
  expect(Math.ceil(response.headers["retry-after"] / 60)).toBe(15);
});

test("the lock ends after 15 minutes", async () => {
  const { reference } = await createBooking(await createHostel(server));
  const user = await createUser(server);
  await failJoins(user, 6);

  await server.advanceTime({ minutes: 15 });

  expect((await postJoin(user, reference)).status).toBe(201);
});

test("the lock ends after 15 minutes when the fifth attempt was interrupted", async () => {
  const { reference } = await createBooking(await createHostel(server));
  const user = await createUser(server);
  await failJoins(user, 4);
  await server.db
    .update(rateLimits)
    .set({ points: 5 })
    .where(like(rateLimits.key, "joinFailuresPerUser:%"));
  await failJoins(user, 1);

  await server.advanceTime({ minutes: 15 });

  expect((await postJoin(user, reference)).status).toBe(201);
});

test("the lock applies to a new session of the same account", async () => {
  const user = await createUser(server);
  await failJoins(user, 5);

  const response = await postJoin(await signIn(server, user.email), "UNKNOWN");

  expect(response.status).toBe(429);
});

test("a successful join does not reset the failure count", async () => {
  const { reference } = await createBooking(await createHostel(server));
  const user = await createUser(server);
  await failJoins(user, 3);
  await postJoin(user, reference);

  const response = await postJoin(user, "UNKNOWN");

  expect(response.body.details.remainingAttemptCount).toBe(1);
});
