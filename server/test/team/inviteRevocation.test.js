import { beforeEach, expect, test } from "vitest";
import { createHostel } from "../factories/hostels.js";
import { generateEmail, getResponseBody, signIn } from "../factories/users.js";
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

test("an invite that nobody has accepted is listed", async () => {
  expect((await listInvites()).items).toEqual([invite]);
});

test("an accepted invite is not listed", async () => {
  await signIn(server, invite.email);

  expect((await listInvites()).items).toEqual([]);
});

test("a revoked invite grants nothing", async () => {
  await hostel.manager.delete(`/invites/${invite.id}`);

  const user = await signIn(server, invite.email);

  expect((await user.get("/me")).body.memberships).toEqual([]);
});

test("an accepted invite cannot be revoked", async () => {
  await signIn(server, invite.email);

  const response = await hostel.manager.delete(`/invites/${invite.id}`);

  expect(response.body.code).toBe("INVITE_ALREADY_ACCEPTED");
});
