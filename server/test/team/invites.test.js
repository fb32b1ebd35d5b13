import { expect, test } from "vitest";
import { createHostel } from "../factories/hostels.js";
import { createUser, generateEmail, signIn } from "../factories/users.js";
import { server } from "../support/testServer.js";

const inviteStaff = (hostel, email) =>
  hostel.manager.post("/invites", {
    hostelId: hostel.id,
    email,
    role: "staff",
  });

async function listRoles(user) {
  const { body } = await user.get("/me");
  return body.memberships.map((membership) => membership.role);
}

test("an invite takes effect when its address first signs in", async () => {
  const email = generateEmail();
  await inviteStaff(await createHostel(server), email);

  expect(await listRoles(await signIn(server, email))).toEqual(["staff"]);
});

test("an invite takes effect at once for an existing account", async () => {
  const user = await createUser(server);

  await inviteStaff(await createHostel(server), user.email);

  expect(await listRoles(user)).toEqual(["staff"]);
});

test("an invite expires after 7 days", async () => {
  const email = generateEmail();
  await inviteStaff(await createHostel(server), email);

  await server.advanceTime({ days: 7 });

  expect(await listRoles(await signIn(server, email))).toEqual([]);
});

test("a staff invite does not demote a manager", async () => {
  const hostel = await createHostel(server);

  await inviteStaff(hostel, hostel.manager.email);

  expect(await listRoles(hostel.manager)).toEqual(["manager"]);
});

test("the invite email shows the hostel's name as text", async () => {
  const email = generateEmail();
  await inviteStaff(
    await createHostel(server, { name: "Bed & <b>Bike</b>" }),
    email,
  );

  await server.runJobs();

  expect(server.smtp.listEmailsTo(email)[0].html).toContain(
    "Bed &amp; &lt;b&gt;Bike&lt;/b&gt;",
  );
});

test("an accepted invite does not restore a removed member at their next sign-in", async () => {
  const hostel = await createHostel(server);
  const user = await createUser(server);
  await inviteStaff(hostel, user.email).expect(201);

  await hostel.manager.delete(`/hostels/${hostel.id}/team-members/${user.id}`);

  expect(await listRoles(await signIn(server, user.email))).toEqual([]);
});
