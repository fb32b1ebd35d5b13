import { expect, test } from "vitest";
import { createHostel } from "../factories/hostels.js";
import {
  buildTrustedClaims,
  signInWithProvider,
} from "../factories/platformSignIn.js";
import {
  createApiClient,
  createUser,
  generateEmail,
  getResponseBody,
} from "../factories/users.js";
import { server } from "../support/testServer.js";

const client = createApiClient(server);

const generateEmailAt = (domain) =>
  generateEmail().replace("example.com", domain);

async function getSignInResult(provider, claims) {
  const response = await signInWithProvider(server, { provider, claims });
  return response.body;
}

const signInWithUntrustedEmail = (email) =>
  getSignInResult("google", { email, email_verified: false });

async function signInWithEmailCode({ email, linkToken }) {
  await client.post("/auth/code", { email });
  const code = server.smtp.getLatestCode(email);
  return getResponseBody(
    client.post("/auth/verify", { email, code, linkToken }),
  );
}

test.each([
  ["apple", "example.com", { email_verified: true }],
  ["apple", "example.com", { email_verified: "true" }],
  ["google", "gmail.com", { email_verified: true }],
  ["google", "example.com", { email_verified: true, hd: "example.com" }],
])(
  "%s opens the existing account at %s with %o",
  async (provider, domain, claims) => {
    const user = await createUser(server, { email: generateEmailAt(domain) });

    const { session } = await getSignInResult(provider, {
      email: user.email.toUpperCase(),
      ...claims,
    });

    expect(session.user.id).toBe(user.id);
  },
);

test.each([
  ["apple", "example.com", { email_verified: false }],
  ["apple", "example.com", { email_verified: "false" }],
  ["apple", "example.com", {}],
  ["google", "gmail.com", { email_verified: false }],
  ["google", "example.com", { email_verified: true }],
  ["google", "gmail.com.example", { email_verified: true }],
  ["google", "example.com", { email_verified: false, hd: "example.com" }],
])(
  "%s asks for the email code of the existing account at %s with %o",
  async (provider, domain, claims) => {
    const { email } = await createUser(server, {
      email: generateEmailAt(domain),
    });

    const result = await getSignInResult(provider, { email, ...claims });

    expect(result).toEqual({
      status: "code_required",
      email,
      linkToken: expect.any(String),
    });
  },
);

test("an untrusted address without an account is also sent a code", async () => {
  const email = generateEmail();

  const result = await signInWithUntrustedEmail(email);

  expect(result.status).toBe("code_required");
  expect(server.smtp.getLatestCode(email)).toMatch(/^\d{6}$/);
});

test("the email code with the linkToken links the identity", async () => {
  const { id, email } = await createUser(server);
  const { linkToken } = await signInWithUntrustedEmail(email);

  await signInWithEmailCode({ email, linkToken });

  const { session } = await signInWithUntrustedEmail(email);
  expect(session.user.id).toBe(id);
});

test("the owner's sign-in without the linkToken links nothing", async () => {
  const { email } = await createUser(server);
  await signInWithUntrustedEmail(email);

  await signInWithEmailCode({ email });

  expect(await signInWithUntrustedEmail(email)).toMatchObject({
    status: "code_required",
  });
});

test("a linkToken links nothing with the code of another address", async () => {
  const { email } = await createUser(server);
  const { linkToken } = await signInWithUntrustedEmail(email);

  await signInWithEmailCode({ email: generateEmail(), linkToken });

  expect(await signInWithUntrustedEmail(email)).toMatchObject({
    status: "code_required",
  });
});

test("a linkToken links nothing after 30 minutes", async () => {
  const { email } = await createUser(server);
  const { linkToken } = await signInWithUntrustedEmail(email);
  await server.advanceTime({ minutes: 30 });

  await signInWithEmailCode({ email, linkToken });

  expect(await signInWithUntrustedEmail(email)).toMatchObject({
    status: "code_required",
  });
});

test("a linked identity keeps its account when its email changes", async () => {
  const user = await createUser(server);
  await getSignInResult(
    "apple",
    buildTrustedClaims(user.email, { sub: "stable" }),
  );

  const { session } = await getSignInResult(
    "apple",
    buildTrustedClaims(generateEmail(), { sub: "stable" }),
  );

  expect(session.user.id).toBe(user.id);
});

test("equal subjects at two providers are different identities", async () => {
  await getSignInResult(
    "apple",
    buildTrustedClaims("first@example.com", { sub: "42" }),
  );

  const { session } = await getSignInResult(
    "google",
    buildTrustedClaims("second@example.com", { sub: "42" }),
  );

  expect(session.user.email).toBe("second@example.com");
});

test("platform sign-in accepts a pending invite", async () => {
  const hostel = await createHostel(server);
  const email = generateEmail();
  await hostel.manager.post("/invites", {
    hostelId: hostel.id,
    email,
    role: "staff",
  });

  const { session } = await getSignInResult(
    "google",
    buildTrustedClaims(email),
  );

  const { body } = await createApiClient(server, session.token).get("/me");
  expect(body.memberships).toMatchObject([
    { hostelId: hostel.id, role: "staff" },
  ]);
});
