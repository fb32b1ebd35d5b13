import { eq } from "drizzle-orm";
import { pmsSyncItems } from "../../../src/db/schema/pms.js";
import {
  createConfirmedCheckIn,
  createSubmittedCheckIn,
} from "../../factories/checkIns.js";
import { connectFakePms } from "../../factories/hostels.js";
import { createBookingNote } from "../../factories/requests.js";
import {
  buildBookingFields,
  buildPmsBooking,
  createBooking,
  createGuest,
  generateReference,
} from "../../factories/stays.js";
import {
  buildHostelParams,
  buildHostelQuery,
  defineGuestRequest,
  defineListRequest,
  defineStaffRequest,
} from "./scenario.js";

const getOwnBooking = ({ guest }) => guest.stay.booking;
const getOwnStay = ({ guest }) => guest.stay;
const addCheckIn = ({ guest }) => createSubmittedCheckIn(guest);
const addNote = ({ manager, bookingId }) =>
  createBookingNote(manager, bookingId, "Late arrival");

async function addFailedSyncItem(scenario) {
  const note = await addNote(scenario);
  const [item] = await scenario.server.db
    .update(pmsSyncItems)
    .set({ status: "failed", nextAttemptAt: null })
    .where(eq(pmsSyncItems.sourceId, note.id))
    .returning();
  return item;
}

async function connectHostel({ hostel }) {
  await connectFakePms(hostel);
  return hostel;
}

export const arrivalRequests = {
  getDashboard: buildHostelQuery,

  listBookings: defineListRequest(({ hostel }) => createGuest(hostel)),
  createManualBooking: ({ hostelId }) => ({
    body: { hostelId, ...buildBookingFields() },
  }),
  getBooking: defineStaffRequest(getOwnBooking),
  updateBookingStatus: defineStaffRequest(getOwnBooking, {
    status: "in_house",
  }),
  updateBookingName: defineStaffRequest(getOwnBooking, { surname: "Lopez" }),
  importBookings: ({ hostelId }) => ({
    body: { hostelId },
    file: Buffer.from(
      `Reference,Surname,Arrival,Departure\nR${generateReference()},Lopez,2030-03-14,2030-03-17`,
    ),
  }),
  listBookingNotes: defineListRequest(
    addNote,
    defineGuestRequest(getOwnBooking),
  ),
  createBookingNote: defineStaffRequest(getOwnBooking, {
    text: "Late arrival",
  }),

  async joinStay({ hostel, guest }) {
    const { reference, surname } = await createBooking(hostel, {
      departure: "2030-03-31",
    });
    return { user: guest, body: { reference, surname } };
  },
  createJoinToken: defineGuestRequest(getOwnBooking),
  getStay: defineGuestRequest(getOwnStay),
  getStayTimeline: defineListRequest(addNote, defineStaffRequest(getOwnStay)),
  removeStay: defineStaffRequest(getOwnStay),

  submitCheckIn: ({ guest, stayId }) => ({
    user: guest,
    body: {
      stayId,
      fullName: "Ana Lopez Garcia",
      birthDate: "1998-11-20",
      nationality: "AR",
      docType: "id_card",
      docNumber: "QRT771204",
      arrivalTime: "18:00",
      termsAccepted: true,
    },
  }),
  listCheckIns: defineListRequest(async ({ hostel }) =>
    createSubmittedCheckIn(await createGuest(hostel)),
  ),
  getCheckIn: defineGuestRequest(addCheckIn),
  confirmCheckIn: defineStaffRequest(addCheckIn),
  rejectCheckIn: defineStaffRequest(addCheckIn, {
    rejectReason: "The number is incomplete.",
  }),
  async findStayByCheckInQrCode({ hostel, hostelId, guest }) {
    const { checkInQrCode } = await createConfirmedCheckIn(hostel, guest);
    return { body: { hostelId, checkInQrCode } };
  },

  connectPms: ({ server, hostelId }) => ({
    params: { id: hostelId },
    body: {
      url: server.pms.createAccount({ hostelId, apiUrl: server.url }).url,
    },
  }),
  getPmsConnectionStatus: buildHostelParams,
  testPmsConnection: defineStaffRequest(connectHostel),
  disconnectPms: defineStaffRequest(connectHostel),
  listPmsSyncItems: defineListRequest(addNote),
  retryPmsSyncItem: defineStaffRequest(addFailedSyncItem),
  async receivePmsEvent({ server, hostel, hostelId }) {
    const { secret } = await connectFakePms(hostel);
    return {
      params: { hostelId },
      webhookSecret: secret,
      body: {
        type: "bookings.updated",
        timestamp: server.clock.now().toISOString(),
        data: {
          bookings: [
            buildPmsBooking({
              channelReference: generateReference(),
              firstName: "Ana",
              guestCount: 2,
            }),
          ],
        },
      },
    };
  },
};
