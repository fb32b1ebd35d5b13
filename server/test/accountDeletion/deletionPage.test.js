import { expect, test } from "vitest";
import { createHostel } from "../factories/hostels.js";
import {
  createApiClient,
  createUser,
  generateEmail,
} from "../factories/users.js";
import { server } from "../support/testServer.js";

const client = createApiClient(server);

const submitForm = (fields) =>
  client.post("/delete-account").type("form").send(fields);

async function requestCode(email) {
  await submitForm({ email });
  return server.smtp.getLatestCode(email);
}

const submitCorrectCode = async (email) =>
  submitForm({ email, code: await requestCode(email) });

async function getSessionStatus(user) {
  const response = await user.get("/me");
  return response.status;
}

test("the emailed code deletes the account", async () => {
  const user = await createUser(server);

  const response = await submitCorrectCode(user.email);

  expect(response.text).toContain("Your account is deleted");
  expect(await getSessionStatus(user)).toBe(401);
});

test("the email says that its code deletes the account", async () => {
  const { email } = await createUser(server);

  const code = await requestCode(email);

  expect(server.smtp.listEmailsTo(email)).toMatchObject([
    { subject: `${code} is your code to delete your Topbunk account` },
  ]);
});

test("a wrong code deletes nothing", async () => {
  const user = await createUser(server);
  const code = await requestCode(user.email);

  const response = await submitForm({
    email: user.email,
    code: code === "000000" ? "111111" : "000000",
  });

  expect(response.text).toContain("Tries left: 4.");
  expect(await getSessionStatus(user)).toBe(200);
});

test("an empty code deletes nothing", async () => {
  const user = await createUser(server);
  await requestCode(user.email);

  const response = await submitForm({ email: user.email, code: "" });

  expect(response.text).toContain("Enter all six digits.");
  expect(await getSessionStatus(user)).toBe(200);
});

test("the first step answers the same with and without an account", async () => {
  const email = generateEmail();
  const responseWithoutAccount = await submitForm({ email });
  await createUser(server, { email });

  const responseWithAccount = await submitForm({ email });

  expect(responseWithAccount.text).toBe(responseWithoutAccount.text);
});

test("the owner of an address learns that it has no account", async () => {
  const response = await submitCorrectCode(generateEmail());

  expect(response.status).toBe(404);
  expect(response.text).toContain("No Topbunk account uses this address.");
});

test("the last manager is told to appoint another", async () => {
  const { manager } = await createHostel(server);

  const response = await submitCorrectCode(manager.email);

  expect(response.status).toBe(409);
  expect(response.text).toContain("You are the only manager of a hostel.");
});

test("an invalid address is shown again as text", async () => {
  const response = await submitForm({ email: '"><b>ana' });

  expect(response.status).toBe(422);
  expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;ana"');
});

test("an SMTP failure is explained on the page", async () => {
  server.smtp.isDown = true;

  const response = await submitForm({ email: generateEmail() });

  expect(response.status).toBe(503);
  expect(response.text).toContain(
    "Check the address and try again in a moment.",
  );
});

test.each([
  ["de-AT,de;q=0.9", "Topbunk-Konto löschen"],
  ["ja", "Delete your Topbunk account"],
])("Accept-Language %s gives the title %s", async (language, expectedTitle) => {
  const response = await client
    .get("/delete-account")
    .set("Accept-Language", language);

  expect(response.text).toContain(`<h1>${expectedTitle}</h1>`);
});
