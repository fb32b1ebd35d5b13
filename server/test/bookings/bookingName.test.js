import { beforeEach, expect, test } from "vitest";
import {
  importBookings,
  listAllBookings,
} from "../factories/bookingImports.js";
import { createHostel } from "../factories/hostels.js";
import { createUser } from "../factories/users.js";
import { server } from "../support/testServer.js";

let hostel;

beforeEach(async () => {
  hostel = await createHostel(server);
  await importBookings(
    hostel,
    "Reference,Guest name,Arrival,Departure\nR1,Priya Niar,2030-03-14,2030-03-17",
  );
  const [booking] = await listAllBookings(hostel);
  await hostel.manager.put(`/bookings/${booking.id}/name`, {
    firstName: "Priya",
    surname: "Nair",
  });
});

async function postJoin(surname) {
  const user = await createUser(server);
  return user.post("/stays/join", {
    hostelId: hostel.id,
    reference: "R1",
    surname,
  });
}

test("the corrected surname joins", async () => {
  expect((await postJoin("Nair")).status).toBe(201);
});

test("the earlier surname no longer joins", async () => {
  expect((await postJoin("Niar")).status).toBe(404);
});

test("a search finds the corrected name", async () => {
  const { body } = await hostel.manager.get("/bookings", {
    hostelId: hostel.id,
    search: "priya nair",
  });

  expect(body.items).toMatchObject([{ reference: "R1" }]);
});
