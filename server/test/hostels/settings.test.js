import { beforeEach, expect, test } from "vitest";
import { pmsSyncItems } from "../../src/db/schema/pms.js";
import {
  createOffer,
  createPendingOrder,
  postOrder,
} from "../factories/extras.js";
import { createHostel } from "../factories/hostels.js";
import { createJpeg, uploadImage } from "../factories/images.js";
import { createGuest } from "../factories/stays.js";
import { sendConcurrently } from "../support/concurrentWrite.js";
import { connectSocket, listReceivedEvents } from "../support/sockets.js";
import { server } from "../support/testServer.js";

let hostel;

beforeEach(async () => {
  hostel = await createHostel(server, { phone: "+598 2000 0000" });
});

const patchHostel = (changes) =>
  hostel.manager.patch(`/hostels/${hostel.id}`, changes);

test("a guest reads the profile that the manager saved", async () => {
  const guest = await createGuest(hostel);
  const changes = {
    name: "海辺のホステル",
    lat: 35.0116,
    lng: 135.7681,
    timezone: "Asia/Tokyo",
    currency: "JPY",
    coverImageUrl: await uploadImage(hostel, await createJpeg()),
    reviewUrl: "https://reviews.example/seaside",
    houseGuideSections: [{ title: "Breakfast", body: "From 08:00." }],
  };

  await patchHostel(changes);

  expect((await guest.get(`/hostels/${hostel.id}`)).body).toMatchObject(
    changes,
  );
});

test.each([[{ name: "Dune Hostel" }], [{}]])(
  "the change %j keeps the other fields",
  async (changes) => {
    expect((await patchHostel(changes)).body.phone).toBe("+598 2000 0000");
  },
);

test("blank text clears an optional field", async () => {
  await patchHostel({ reviewUrl: "https://reviews.example/seaside" });

  expect((await patchHostel({ reviewUrl: " " })).body.reviewUrl).toBeNull();
});

test.each([
  ["name", " "],
  ["timezone", "Mars/Olympus"],
  ["currency", "DOLLAR"],
  ["lat", 91],
  ["checkInTime", "25:00"],
  ["contactEmail", "reception"],
  ["reviewUrl", "javascript:alert(1)"],
])("%s=%j is refused with an error on that field", async (field, value) => {
  const response = await patchHostel({ [field]: value });

  expect(response.status).toBe(422);
  expect(Object.keys(response.body.fields)).toEqual([field]);
});

test("another hostel's image cannot be the cover", async () => {
  const coverImageUrl = await uploadImage(
    await createHostel(server),
    await createJpeg(),
  );

  expect((await patchHostel({ coverImageUrl })).body.code).toBe(
    "IMAGE_NOT_FOUND",
  );
});

test("a change makes the guests' apps refetch the hostel", async () => {
  const socket = await connectSocket(server, await createGuest(hostel));

  await patchHostel({ wifiName: "Seaside" });

  expect(
    await listReceivedEvents(server, socket, "cache:invalidate"),
  ).toContainEqual({ tags: ["hostels", "me"] });
});

test("the currency cannot change after the first order", async () => {
  await createPendingOrder(
    await createGuest(hostel),
    await createOffer(hostel),
  );

  expect((await patchHostel({ currency: "EUR" })).body.code).toBe(
    "CURRENCY_LOCKED",
  );
});

test("the currency cannot change while the first order is being created", async () => {
  const guest = await createGuest(hostel);
  // A free order queues its PMS item after its own insert, so it waits there uncommitted.
  const offer = await createOffer(hostel, { priceMinor: 0 });

  const [, response] = await sendConcurrently(server, {
    tables: [pmsSyncItems],
    requests: [postOrder(guest, offer), patchHostel({ currency: "EUR" })],
  });

  expect(response.body.code).toBe("CURRENCY_LOCKED");
});

test("a profile that repeats the locked currency is saved", async () => {
  await createPendingOrder(
    await createGuest(hostel),
    await createOffer(hostel),
  );

  const { body } = await patchHostel({ name: "Dune Hostel", currency: "USD" });

  expect(body).toMatchObject({ name: "Dune Hostel", isCurrencyLocked: true });
});
