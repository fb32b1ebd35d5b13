import { beforeEach, expect, test } from "vitest";
import { createAlert, listAlerts } from "../factories/feedback.js";
import { createHostel, createStaff } from "../factories/hostels.js";
import { createRequest } from "../factories/requests.js";
import { createGuest } from "../factories/stays.js";
import { server } from "../support/testServer.js";

let hostel;
let staff;
let guest;

beforeEach(async () => {
  hostel = await createHostel(server);
  staff = await createStaff(hostel);
  guest = await createGuest(hostel);
});

function removeStaffFrom({ id, manager }) {
  return manager.delete(`/hostels/${id}/team-members/${staff.id}`);
}

async function createClaimedAlert() {
  const alert = await createAlert(hostel, guest);
  await staff.post(`/alerts/${alert.id}/claim`);
}

async function createClaimedRequest() {
  const request = await createRequest(guest);
  await staff.post(`/requests/${request.id}/claim`);
  return request;
}

test("removing a member reopens the alert that they claimed", async () => {
  await createClaimedAlert();

  await removeStaffFrom(hostel);

  expect(await listAlerts(hostel)).toMatchObject([
    { status: "open", claimedBy: null },
  ]);
});

test("removing a member releases the request that they claimed", async () => {
  const request = await createClaimedRequest();

  await removeStaffFrom(hostel);

  expect((await guest.get(`/requests/${request.id}`)).body.status).toBe("open");
});

test("a removal in another hostel leaves an alert claimed", async () => {
  await createClaimedAlert();

  await removeStaffFrom(await createHostel(server));

  expect(await listAlerts(hostel)).toMatchObject([{ status: "claimed" }]);
});

test("a removal in another hostel leaves a request claimed", async () => {
  const request = await createClaimedRequest();

  await removeStaffFrom(await createHostel(server));

  expect((await guest.get(`/requests/${request.id}`)).body.status).toBe(
    "claimed",
  );
});
