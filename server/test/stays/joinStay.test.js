import { expect, test } from "vitest";
import { stays } from "../../src/db/schema/stays.js";
import { createHostel } from "../factories/hostels.js";
import {
  createBooking,
  createGuest,
  joinBooking,
  setBookingStatus,
} from "../factories/stays.js";
import { createUser } from "../factories/users.js";
import { sendConcurrently } from "../support/concurrentWrite.js";
import { server } from "../support/testServer.js";

async function joinAsNewUser(body) {
  const user = await createUser(server);
  return user.post("/stays/join", body);
}

async function createJoinToken(user, bookingId) {
  const { body } = await user.post(`/bookings/${bookingId}/join-tokens`);
  return body.joinToken;
}

test("díaz joins a booking for DÍAZ", async () => {
  const hostel = await createHostel(server);
  const { reference } = await createBooking(hostel, { surname: "DÍAZ" });

  const response = await joinAsNewUser({ reference, surname: "díaz" });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    hostelId: hostel.id,
    booking: { arrival: "2030-03-14", departure: "2030-03-17" },
  });
});

test("the channel reference joins after trimming spaces", async () => {
  await createBooking(await createHostel(server), {
    channelReference: "571204418",
  });

  expect(
    (await joinAsNewUser({ reference: " 571204418 ", surname: "Lopez" }))
      .status,
  ).toBe(201);
});

test("the reference is case-sensitive", async () => {
  await createBooking(await createHostel(server), { reference: "ABC999" });

  const response = await joinAsNewUser({
    reference: "abc999",
    surname: "Lopez",
  });

  expect(response.status).toBe(404);
  expect(response.body.code).toBe("BOOKING_NOT_FOUND");
});

test("a cancelled booking cannot be joined", async () => {
  const hostel = await createHostel(server);
  const { id, reference } = await createBooking(hostel);
  await setBookingStatus(hostel, id, "cancelled");

  expect((await joinAsNewUser({ reference, surname: "Lopez" })).status).toBe(
    404,
  );
});

test("lists the hostels when both fields match in several", async () => {
  await createBooking(await createHostel(server, { name: "North" }), {
    reference: "1001",
  });
  await createBooking(await createHostel(server, { name: "South" }), {
    reference: "1001",
  });

  const { body } = await joinAsNewUser({ reference: "1001", surname: "Lopez" });

  expect(body.code).toBe("HOSTEL_AMBIGUOUS");
  expect(body.details.hostels.map(({ name }) => name).sort()).toEqual([
    "North",
    "South",
  ]);
});

test("joining twice returns the same stay", async () => {
  const guest = await createGuest(await createHostel(server));

  const response = await guest.post("/stays/join", {
    reference: guest.stay.booking.reference,
    surname: "Lopez",
  });

  expect(response.body.id).toBe(guest.stay.id);
});

test("concurrent joins stop at the booking's guest count", async () => {
  const { reference } = await createBooking(await createHostel(server), {
    guestCount: 1,
  });
  const users = [await createUser(server), await createUser(server)];

  const [, secondResponse] = await sendConcurrently(server, {
    tables: [stays],
    requests: users.map((user) =>
      user.post("/stays/join", { reference, surname: "Lopez" }),
    ),
  });

  expect(secondResponse.body.code).toBe("BOOKING_FULL");
});

test("a guest's join token adds a companion to the booking", async () => {
  const guest = await createGuest(await createHostel(server));

  const response = await joinAsNewUser({
    joinToken: await createJoinToken(guest, guest.stay.bookingId),
  });

  expect(response.body).toMatchObject({
    bookingId: guest.stay.bookingId,
    joinedGuestCount: 2,
  });
});

test("a guest is told when a companion joins", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);

  await joinBooking(hostel, guest.stay.booking);

  expect((await guest.get("/notifications")).body.items).toMatchObject([
    { title: "Someone joined your booking" },
  ]);
});

test("a join token expires after 10 minutes", async () => {
  const guest = await createGuest(await createHostel(server));
  const joinToken = await createJoinToken(guest, guest.stay.bookingId);

  await server.advanceTime({ minutes: 10 });

  expect((await joinAsNewUser({ joinToken })).status).toBe(404);
});

test("a guest cannot create a join token for another booking", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const otherBooking = await createBooking(hostel);

  expect(
    (await guest.post(`/bookings/${otherBooking.id}/join-tokens`)).status,
  ).toBe(404);
});

test("a removed guest cannot rejoin by reference", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  await hostel.manager.delete(`/stays/${guest.stay.id}`);

  const response = await guest.post("/stays/join", {
    reference: guest.stay.booking.reference,
    surname: "Lopez",
  });

  expect(response.body.code).toBe("STAY_REMOVED");
});

test("a removed guest rejoins with a join token from staff", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  await hostel.manager.delete(`/stays/${guest.stay.id}`);

  const response = await guest.post("/stays/join", {
    joinToken: await createJoinToken(hostel.manager, guest.stay.bookingId),
  });

  expect(response.body).toMatchObject({
    id: guest.stay.id,
    accessStatus: "active",
  });
});
