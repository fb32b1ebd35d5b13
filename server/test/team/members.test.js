import { beforeEach, expect, test } from "vitest";
import { memberships } from "../../src/db/schema/team.js";
import { getStaffRoom } from "../../src/realtime/rooms.js";
import { createHostel, createStaff } from "../factories/hostels.js";
import { sendConcurrently } from "../support/concurrentWrite.js";
import {
  connectSocket,
  listReceivedEvents,
  waitForEvent,
} from "../support/sockets.js";
import { server } from "../support/testServer.js";

let hostel;

beforeEach(async () => {
  hostel = await createHostel(server);
});

const getMemberPath = (user) => `/hostels/${hostel.id}/team-members/${user.id}`;

test("the team is listed by name", async () => {
  await createStaff(hostel, { displayName: "Bruno Diaz" });

  const { body } = await hostel.manager.get("/team-members", {
    hostelId: hostel.id,
  });

  expect(body.items).toMatchObject([
    { displayName: "Bruno Diaz", role: "staff" },
    { displayName: "Marta Silva", role: "manager" },
  ]);
});

test("a promoted member can make manager calls", async () => {
  const staff = await createStaff(hostel);

  await hostel.manager.patch(getMemberPath(staff), { role: "manager" });

  expect((await staff.get(`/hostels/${hostel.id}/settings`)).status).toBe(200);
});

test("a role change adds nobody to the team", async () => {
  const { manager: outsider } = await createHostel(server);

  const response = await hostel.manager.patch(getMemberPath(outsider), {
    role: "staff",
  });

  expect(response.body.code).toBe("TEAM_MEMBER_NOT_FOUND");
});

test("a removed member's next call is refused", async () => {
  const staff = await createStaff(hostel);

  await hostel.manager.delete(getMemberPath(staff));

  expect((await staff.get("/bookings", { hostelId: hostel.id })).status).toBe(
    403,
  );
});

test("a removed member's open socket receives no more staff events", async () => {
  const staff = await createStaff(hostel);
  const socket = await connectSocket(server, staff);
  const accessUpdated = waitForEvent(socket, "access:update");

  await hostel.manager.delete(getMemberPath(staff));
  await accessUpdated;
  server.context.realtime.emit(getStaffRoom(hostel.id), "alert:unhappy", {});

  expect(await listReceivedEvents(server, socket, "alert:unhappy")).toEqual([]);
});

test("the last manager cannot leave", async () => {
  await createStaff(hostel);

  const response = await hostel.manager.delete(getMemberPath(hostel.manager));

  expect(response).toMatchObject({
    status: 409,
    body: { code: "LAST_MANAGER" },
  });
});

test("the last manager cannot be demoted", async () => {
  const response = await hostel.manager.patch(getMemberPath(hostel.manager), {
    role: "staff",
  });

  expect(response).toMatchObject({
    status: 409,
    body: { code: "LAST_MANAGER" },
  });
});

test("when both managers leave at once, one remains", async () => {
  const otherManager = await createStaff(hostel, { role: "manager" });

  const responses = await sendConcurrently(server, {
    tables: [memberships],
    requests: [
      hostel.manager.delete(getMemberPath(hostel.manager)),
      otherManager.delete(getMemberPath(otherManager)),
    ],
  });

  expect(responses.map(({ status }) => status)).toEqual([204, 409]);
});

test("a manager cannot promote themselves during their demotion", async () => {
  const otherManager = await createStaff(hostel, { role: "manager" });

  const responses = await sendConcurrently(server, {
    tables: [memberships],
    requests: [
      hostel.manager.patch(getMemberPath(otherManager), { role: "staff" }),
      otherManager.patch(getMemberPath(otherManager), { role: "manager" }),
    ],
  });

  expect(responses.map(({ status }) => status)).toEqual([200, 403]);
});
