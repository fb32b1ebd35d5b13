import { expect, test } from "vitest";
import {
  createApiClient,
  createUser,
  generateEmail,
} from "../factories/users.js";
import { server } from "../support/testServer.js";

const client = createApiClient(server);

async function requestCode(email) {
  await client.post("/auth/code", { email });
  return server.smtp.getLatestCode(email);
}

const getWrongCode = (code) => (code === "000000" ? "111111" : "000000");
const verifyCode = (email, code) =>
  client.post("/auth/verify", { email, code });
const verifyInParallel = (email, code, requestCount) =>
  Promise.all(
    Array.from({ length: requestCount }, () => verifyCode(email, code)),
  );

test("the emailed code opens a session", async () => {
  const email = generateEmail();
  const { body: session } = await verifyCode(email, await requestCode(email));

  const response = await createApiClient(server, session.token).get("/me");

  expect(response.body).toMatchObject({
    user: { email },
    memberships: [],
    stays: [],
  });
});

test("compares email addresses without case or surrounding spaces", async () => {
  const user = await createUser(server, { email: "ana@example.com" });

  const response = await verifyCode(
    " ANA@Example.com ",
    await requestCode("ana@example.com"),
  );

  expect(response.body.user.id).toBe(user.id);
});

test("a wrong code reports the remaining attempts", async () => {
  const email = generateEmail();

  const response = await verifyCode(
    email,
    getWrongCode(await requestCode(email)),
  );

  expect(response.status).toBe(422);
  expect(response.body).toMatchObject({
    fields: { code: ["CODE_INCORRECT"] },
    details: { remainingAttemptCount: 4 },
  });
});

test("20 parallel wrong codes get only 5 attempts", async () => {
  const email = generateEmail();

  const responses = await verifyInParallel(
    email,
    getWrongCode(await requestCode(email)),
    20,
  );

  expect(
    responses.filter(({ body }) => body.code === "CODE_INCORRECT"),
  ).toHaveLength(5);
});

test("rejects the correct code after 5 wrong attempts", async () => {
  const email = generateEmail();
  const code = await requestCode(email);
  await verifyInParallel(email, getWrongCode(code), 5);

  expect((await verifyCode(email, code)).body.code).toBe("CODE_EXPIRED");
});

test("locks an address after 20 wrong codes in a day", async () => {
  const email = generateEmail();
  for (let codeIndex = 0; codeIndex < 4; codeIndex += 1) {
    await verifyInParallel(email, getWrongCode(await requestCode(email)), 5);
  }

  const response = await verifyCode(email, await requestCode(email));

  expect(response.status).toBe(429);
  expect(response.body.code).toBe("SIGN_IN_LOCKED");
});

test("a code expires after 10 minutes", async () => {
  const email = generateEmail();
  const code = await requestCode(email);

  await server.advanceTime({ minutes: 10 });

  expect((await verifyCode(email, code)).body.code).toBe("CODE_EXPIRED");
});

test("a code opens only one session", async () => {
  const email = generateEmail();

  const responses = await verifyInParallel(email, await requestCode(email), 2);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test("a new code voids the previous one", async () => {
  const email = generateEmail();
  const firstCode = await requestCode(email);
  await requestCode(email);

  expect((await verifyCode(email, firstCode)).status).toBe(422);
});

test("answers 503 when the SMTP server rejects the email", async () => {
  server.smtp.isDown = true;

  const response = await client.post("/auth/code", { email: generateEmail() });

  expect(response.status).toBe(503);
  expect(response.body.code).toBe("MAIL_UNAVAILABLE");
});

test("10 emails that the SMTP server rejects do not lock the address", async () => {
  const email = generateEmail();
  server.smtp.isDown = true;
  await Promise.all(Array.from({ length: 10 }, () => requestCode(email)));
  server.smtp.isDown = false;

  expect((await client.post("/auth/code", { email })).status).toBe(204);
});

test("signing out revokes the token", async () => {
  const user = await createUser(server);

  await user.delete("/auth/session");

  expect((await user.get("/me")).status).toBe(401);
});

test("a session expires after 90 days", async () => {
  const user = await createUser(server);

  await server.advanceTime({ days: 90 });

  expect((await user.get("/me")).status).toBe(401);
});
