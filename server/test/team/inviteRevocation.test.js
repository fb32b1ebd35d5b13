import { eq } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";
import { memberships } from "../../src/db/schema/team.js";
import { createHostel, createStaff } from "../factories/hostels.js";
import { generateEmail, getResponseBody, signIn } from "../factories/users.js";
import { sendDuringWrite } from "../support/concurrentWrite.js";
import { server } from "../support/testServer.js";

let hostel;
let invite;

beforeEach(async () => {
  hostel = await createHostel(server);
  invite = await getResponseBody(
    hostel.manager.post("/invites", {
      hostelId: hostel.id,
      email: generateEmail(),
      role: "staff",
    }),
  );
});

const listInvites = () =>
  getResponseBody(hostel.manager.get("/invites", { hostelId: hostel.id }));

const getMemberPath = (user) => `/hostels/${hostel.id}/team-members/${user.id}`;

async function listRolesAfterSignIn() {
  const user = await signIn(server, invite.email);
  const account = await getResponseBody(user.get("/me"));
  return account.memberships.map(({ role }) => role);
}

test("an invite that nobody has accepted is listed", async () => {
  expect((await listInvites()).items).toEqual([invite]);
});

test("an accepted invite is not listed", async () => {
  await signIn(server, invite.email);

  expect((await listInvites()).items).toEqual([]);
});

test("a revoked invite grants nothing", async () => {
  await hostel.manager.delete(`/invites/${invite.id}`);

  expect(await listRolesAfterSignIn()).toEqual([]);
});

test("an accepted invite cannot be revoked", async () => {
  await signIn(server, invite.email);

  const response = await hostel.manager.delete(`/invites/${invite.id}`);

  expect(response.body.code).toBe("INVITE_ALREADY_ACCEPTED");
});

test("a removed manager's invite grants nothing", async () => {
  const otherManager = await createStaff(hostel, { role: "manager" });

  await otherManager.delete(getMemberPath(hostel.manager));

  expect(await listRolesAfterSignIn()).toEqual([]);
});

test("a demoted manager's invite grants nothing", async () => {
  const otherManager = await createStaff(hostel, { role: "manager" });

  await otherManager.patch(getMemberPath(hostel.manager), { role: "staff" });

  expect(await listRolesAfterSignIn()).toEqual([]);
});

test("a deleted manager's invite grants nothing", async () => {
  await createStaff(hostel, { role: "manager" });

  await hostel.manager.delete("/me");

  expect(await listRolesAfterSignIn()).toEqual([]);
});

test("an invite stays valid when another manager is removed", async () => {
  const otherManager = await createStaff(hostel, { role: "manager" });

  await getResponseBody(hostel.manager.delete(getMemberPath(otherManager)));

  expect(await listRolesAfterSignIn()).toEqual(["staff"]);
});

test("an invite sent during its author's removal is refused", async () => {
  const response = await sendDuringWrite(server, {
    write: (tx) =>
      tx.delete(memberships).where(eq(memberships.userId, hostel.manager.id)),
    request: hostel.manager.post("/invites", {
      hostelId: hostel.id,
      email: generateEmail(),
      role: "manager",
    }),
  });

  expect(response.status).toBe(403);
});
