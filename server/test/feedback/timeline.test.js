import { expect, test } from "vitest";
import { createConfirmedCheckIn } from "../factories/checkIns.js";
import {
  createDeal,
  createOffer,
  createPaidOrder,
  createPendingOrder,
  postDealGrant,
} from "../factories/extras.js";
import { createAlert, createFeedback } from "../factories/feedback.js";
import { createHostel } from "../factories/hostels.js";
import { createMessage, markRead } from "../factories/messages.js";
import { createBookingNote, createRequest } from "../factories/requests.js";
import { createGuest, joinBooking } from "../factories/stays.js";
import { server } from "../support/testServer.js";

async function listEvents(hostel, guest) {
  return (await hostel.manager.get(`/stays/${guest.stay.id}/timeline`)).body
    .events;
}

async function runMinuteLater(action) {
  await server.advanceTime({ minutes: 1 });
  return action();
}

test("lists the events of every feature, newest first", async () => {
  const hostel = await createHostel(server);
  const { manager } = hostel;
  const guest = await createGuest(hostel);
  const offer = await createOffer(hostel);
  const deal = await createDeal(hostel, { isPrivate: true });
  await runMinuteLater(() =>
    createBookingNote(manager, guest.stay.bookingId, "Lower bunk"),
  );
  await runMinuteLater(() => createConfirmedCheckIn(hostel, guest));
  await runMinuteLater(() => createRequest(guest, { text: "Shower is cold" }));
  await runMinuteLater(() => createPaidOrder(server, { guest, offer }));
  const alert = await runMinuteLater(() => createAlert(hostel, guest));
  await runMinuteLater(() =>
    createMessage(manager, guest.stay.staffThreadId, "So sorry"),
  );
  await runMinuteLater(() => postDealGrant(manager, { deal, guest }));
  await runMinuteLater(() =>
    manager.post(`/alerts/${alert.id}/resolve`, { requestFollowUpScore: true }),
  );
  await runMinuteLater(() =>
    guest.post(`/alerts/${alert.id}/follow-up-score`, { score: 5 }),
  );

  expect(await listEvents(hostel, guest)).toMatchObject([
    { type: "followUpScore", score: 5 },
    { type: "alertResolved", actorName: "Marta Silva" },
    { type: "deal", text: "Welcome deal", discountPct: 10 },
    { type: "message", text: "So sorry", isReadByGuest: false },
    { type: "feedback", score: 2, text: "No hot water." },
    {
      type: "order",
      text: "Walking tour",
      amountMinor: 2000,
      pmsSync: "pending",
    },
    { type: "request", text: "Shower is cold", status: "open" },
    { type: "checkIn", status: "confirmed", pmsSync: "pending" },
    { type: "note", text: "Lower bunk", pmsSync: "pending" },
    { type: "joined" },
  ]);
});

test("marks a staff message that the guest has read", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);

  await markRead(
    guest,
    await createMessage(hostel.manager, guest.stay.staffThreadId),
  );

  expect((await listEvents(hostel, guest))[0].isReadByGuest).toBe(true);
});

test("leaves out an unpaid order", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);

  await createPendingOrder(guest, await createOffer(hostel));

  expect(await listEvents(hostel, guest)).toMatchObject([{ type: "joined" }]);
});

test("leaves out a companion's feedback", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);

  await createFeedback(await joinBooking(hostel, guest.stay.booking));

  expect(await listEvents(hostel, guest)).toMatchObject([{ type: "joined" }]);
});
