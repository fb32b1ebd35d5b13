import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { checkIns } from "../../src/db/schema/checkIns.js";
import {
  createConfirmedCheckIn,
  createSubmittedCheckIn,
} from "../factories/checkIns.js";
import { connectFakePms, createHostel } from "../factories/hostels.js";
import { createGuest, setBookingStatus } from "../factories/stays.js";
import { sendDuringWrite } from "../support/concurrentWrite.js";
import { server } from "../support/testServer.js";

async function createRejectedCheckIn() {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const { id } = await createSubmittedCheckIn(guest, { id: randomUUID() });
  await hostel.manager.post(`/checkins/${id}/reject`, {
    rejectReason: "Wrong number",
  });
  return { guest, id };
}

test("a correction that reuses the id of the rejected check-in is saved", async () => {
  const { guest, id } = await createRejectedCheckIn();

  const checkIn = await createSubmittedCheckIn(guest, {
    id,
    docNumber: "XDB000111",
  });

  expect(checkIn).toMatchObject({
    status: "submitted",
    docNumber: "XDB000111",
  });
});

test("a late repeat of the first submission does not undo its rejection", async () => {
  const { guest, id } = await createRejectedCheckIn();

  const checkIn = await createSubmittedCheckIn(guest, { id });

  expect(checkIn.status).toBe("rejected");
});

test("the PMS gets the stored values of a check-in that is resubmitted during its confirmation", async () => {
  const hostel = await createHostel(server);
  const pms = await connectFakePms(hostel);
  const { id } = await createSubmittedCheckIn(await createGuest(hostel));

  await sendDuringWrite(server, {
    write: (tx) =>
      tx
        .update(checkIns)
        .set({ fullName: "Ana Maria Lopez" })
        .where(eq(checkIns.id, id)),
    request: hostel.manager.post(`/checkins/${id}/confirm`),
  });
  await server.runJobs();

  expect(pms.events[0].data.fullName).toBe("Ana Maria Lopez");
});

test("the check-in of a cancelled booking has no QR code", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const { id } = await createConfirmedCheckIn(hostel, guest);
  await setBookingStatus(hostel, guest.stay.bookingId, "cancelled");

  const response = await guest.get(`/checkins/${id}`);

  expect(response.body.checkInQrCode).toBeNull();
});
