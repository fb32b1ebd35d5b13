import { eq, like } from "drizzle-orm";
import { chunk, countBy, times } from "lodash-es";
import { describe, expect, test } from "vitest";
import { rateLimits } from "../../src/db/schema/infrastructure.js";
import { stays } from "../../src/db/schema/stays.js";
import { users } from "../../src/db/schema/users.js";
import { insertArrivingGuests } from "../factories/campaigns.js";
import { createHostel } from "../factories/hostels.js";
import { createJpeg } from "../factories/images.js";
import { postMessage } from "../factories/messages.js";
import { createBooking, generateReference } from "../factories/stays.js";
import { createApiClient, generateEmail } from "../factories/users.js";
import { server } from "../support/testServer.js";

const CONCURRENT_REQUEST_COUNT = 25;

const client = createApiClient(server);
const postCodeRequest = (email) => client.post("/auth/code", { email });
const postJoin = (guest, { reference, surname = "Lopez" }) =>
  guest.post("/stays/join", { reference, surname });
const postPhoto = (guest, bytes) =>
  guest
    .post("/request-photos")
    .field("stayId", guest.stayId)
    .attach("file", bytes, "photo.jpg");

async function createHostelWithGuests(guestCount) {
  const hostel = await createHostel(server);
  await insertArrivingGuests(hostel, guestCount);
  await server.db.update(users).set({ communityRulesAccepted: true });

  const rows = await server.db
    .select()
    .from(stays)
    .where(eq(stays.hostelId, hostel.id));
  const guests = rows.map(({ id, userId }) => ({
    stayId: id,
    ...createApiClient(server, userId),
  }));
  return { hostel, guests };
}

/** Calls `sendRequest` for each of `items` and counts the responses by status. */
async function countStatuses(items, sendRequest) {
  const responses = [];
  for (const batch of chunk(items, CONCURRENT_REQUEST_COUNT)) {
    responses.push(...(await Promise.all(batch.map(sendRequest))));
  }
  return countBy(responses, "status");
}

describe("200 guests behind one address", () => {
  test("all sign in with an emailed code", async () => {
    const statusCounts = await countStatuses(
      times(200, generateEmail),
      async (email) => {
        await postCodeRequest(email);
        return client.post("/auth/verify", {
          email,
          code: server.smtp.getLatestCode(email),
        });
      },
    );

    expect(statusCounts).toEqual({ 200: 200 });
  });

  test("all join a booking after mistyping its reference", async () => {
    const { hostel, guests } = await createHostelWithGuests(200);

    const statusCounts = await countStatuses(guests, async (guest) => {
      await postJoin(guest, { reference: generateReference() });
      return postJoin(guest, await createBooking(hostel));
    });

    expect(statusCounts).toEqual({ 201: 200 });
  });

  test("all send a message in the same minute", async () => {
    const { hostel, guests } = await createHostelWithGuests(200);

    const statusCounts = await countStatuses(guests, (guest) =>
      postMessage(guest, hostel.id),
    );

    expect(statusCounts).toEqual({ 201: 200 });
  });

  test("all upload a photo", async () => {
    const { guests } = await createHostelWithGuests(200);
    const jpeg = await createJpeg({ width: 8, height: 8 });

    const statusCounts = await countStatuses(guests, (guest) =>
      postPhoto(guest, jpeg),
    );

    expect(statusCounts).toEqual({ 201: 200 });
  });
});

test("simultaneous successful joins do not count as failures of their reference", async () => {
  const { hostel, guests } = await createHostelWithGuests(59);
  const booking = await createBooking(hostel);
  await countStatuses(guests, (guest) =>
    postJoin(guest, { ...booking, surname: "Becker" }),
  );

  const statusCounts = await countStatuses(guests.slice(0, 20), (guest) =>
    postJoin(guest, booking),
  );

  expect(statusCounts).toEqual({ 201: 20 });
});

test("60 wrong surnames from many accounts lock a reference, also for the right surname", async () => {
  const { hostel, guests } = await createHostelWithGuests(61);
  const [lastGuest, ...otherGuests] = guests;
  const booking = await createBooking(hostel);
  await countStatuses(otherGuests, (guest) =>
    postJoin(guest, { ...booking, surname: "Becker" }),
  );

  const response = await postJoin(lastGuest, booking);

  expect(response.body.code).toBe("RATE_LIMITED");
});

test("an email address gets 10 codes an hour", async () => {
  const emails = Array(12).fill(generateEmail());

  expect(await countStatuses(emails, postCodeRequest)).toEqual({
    204: 10,
    429: 2,
  });
});

test("refused code requests do not count toward the limit of the shared IP address", async () => {
  await countStatuses(Array(15).fill(generateEmail()), postCodeRequest);

  const [counter] = await server.db
    .select()
    .from(rateLimits)
    .where(like(rateLimits.key, "codesPerIp:%"));

  expect(counter.points).toBe(10);
});

describe.each([
  ["message", (guest, hostel) => postMessage(guest, hostel.id)],
  [
    "upload",
    async (guest) =>
      postPhoto(guest, await createJpeg({ width: 8, height: 8 })),
  ],
])("the %s limit", (name, sendRequest) => {
  test("stops only the guest who has reached it", async () => {
    const { hostel, guests } = await createHostelWithGuests(2);
    await countStatuses(Array(120).fill(guests[0]), (guest) =>
      sendRequest(guest, hostel),
    );

    const responses = await Promise.all(
      guests.map((guest) => sendRequest(guest, hostel)),
    );

    expect(responses.map(({ status }) => status)).toEqual([429, 201]);
  });
});
