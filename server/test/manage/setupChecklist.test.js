import { beforeEach, expect, test } from "vitest";
import { connectFakePms, createHostel } from "../factories/hostels.js";
import { createBooking } from "../factories/stays.js";
import { generateEmail } from "../factories/users.js";
import { server } from "../support/testServer.js";

let hostel;

beforeEach(async () => {
  hostel = await createHostel(server);
});

const patchHostel = (changes) =>
  hostel.manager.patch(`/hostels/${hostel.id}`, changes);

async function listCompletedSteps() {
  const { body } = await hostel.manager.get(
    `/hostels/${hostel.id}/setup-checklist`,
  );
  return body.steps.filter((step) => step.isCompleted).map((step) => step.name);
}

test("a new hostel has completed no step", async () => {
  expect(await listCompletedSteps()).toEqual([]);
});

test.each([
  ["an address", "profile", () => patchHostel({ address: "Rambla 1" })],
  ["a booking", "bookings", () => createBooking(hostel)],
  ["a PMS connection", "bookings", () => connectFakePms(hostel)],
  ["a Wi-Fi name", "houseGuide", () => patchHostel({ wifiName: "Seaside" })],
  [
    "an invite",
    "team",
    () =>
      hostel.manager.post("/invites", {
        hostelId: hostel.id,
        email: generateEmail(),
        role: "staff",
      }),
  ],
  [
    "a review link",
    "reviewUrl",
    () => patchHostel({ reviewUrl: "https://reviews.example/seaside" }),
  ],
  [
    "an explicit call",
    "poster",
    () =>
      hostel.manager.post(
        `/hostels/${hostel.id}/setup-checklist/poster/complete`,
      ),
  ],
])("%s completes the step %s", async (description, stepName, runAction) => {
  await runAction();

  expect(await listCompletedSteps()).toEqual([stepName]);
});
