import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { tips } from "../../src/db/schema/tips.js";
import { createHostel } from "../factories/hostels.js";
import { createJpeg, uploadImage } from "../factories/images.js";
import { createTip, listTips, postTip } from "../factories/tips.js";
import { server } from "../support/testServer.js";

async function createHostelWithTips(tipCount) {
  const hostel = await createHostel(server);
  await server.db.insert(tips).values(
    Array.from({ length: tipCount }, (item, index) => ({
      hostelId: hostel.id,
      category: "food",
      title: `Tip ${index}`,
      body: "Go hungry.",
      createdAt: server.clock.now(),
    })),
  );
  return hostel;
}

async function patchNewTip(changes) {
  const hostel = await createHostel(server);
  const tip = await createTip(hostel);
  return hostel.manager.patch(`/tips/${tip.id}`, changes);
}

test("a tip needs no position, opening notes or picture", async () => {
  const tip = await createTip(await createHostel(server), {
    lat: undefined,
    lng: undefined,
    openingNotes: " ",
  });

  expect(tip).toMatchObject({
    lat: null,
    lng: null,
    openingNotes: null,
    imageUrl: null,
  });
});

test("latitude 0 is a position", async () => {
  const tip = await createTip(await createHostel(server), {
    lat: 0,
    lng: -78.45,
  });

  expect(tip).toMatchObject({ lat: 0, lng: -78.45 });
});

test.each([
  ["lng", { lng: null }],
  ["lat", { lat: 91 }],
  ["category", { category: "shopping" }],
  ["title", { title: " " }],
  ["body", { body: "a".repeat(1001) }],
])("a create with an invalid %s names that field", async (field, fields) => {
  const hostel = await createHostel(server);

  const response = await postTip(hostel.manager, {
    hostelId: hostel.id,
    ...fields,
  });

  expect(response.status).toBe(422);
  expect(Object.keys(response.body.fields)).toEqual([field]);
});

test("an update keeps the fields that it does not name", async () => {
  const { body } = await patchNewTip({ title: "The main square" });

  expect(body).toMatchObject({
    title: "The main square",
    openingNotes: "Open all day",
    lat: -34.9065,
  });
});

test("an empty update returns the tip", async () => {
  const { body } = await patchNewTip({});

  expect(body.title).toBe("Plaza Independencia");
});

test("an update removes the position", async () => {
  const { body } = await patchNewTip({ lat: null, lng: null });

  expect(body).toMatchObject({ lat: null, lng: null });
});

test("an update cannot leave half a position", async () => {
  const { body } = await patchNewTip({ lat: null });

  expect(body.fields).toEqual({ lat: ["REQUIRED"] });
});

test("a tip cannot use another hostel's picture", async () => {
  const imageUrl = await uploadImage(
    await createHostel(server),
    await createJpeg(),
  );

  const { body } = await patchNewTip({ imageUrl });

  expect(body.fields).toEqual({ imageUrl: ["IMAGE_NOT_FOUND"] });
});

test("a deleted tip leaves the list", async () => {
  const hostel = await createHostel(server);
  const tip = await createTip(hostel);

  await hostel.manager.delete(`/tips/${tip.id}`);

  expect(await listTips(hostel)).toEqual([]);
});

test("an update of an unknown tip answers TIP_NOT_FOUND", async () => {
  const { manager } = await createHostel(server);

  const response = await manager.patch(`/tips/${randomUUID()}`, {});

  expect(response.body.code).toBe("TIP_NOT_FOUND");
});

test("concurrent creates stop at 100 tips", async () => {
  const hostel = await createHostelWithTips(99);

  const responses = await Promise.all(
    Array.from({ length: 4 }, () =>
      postTip(hostel.manager, { hostelId: hostel.id }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([
    201, 409, 409, 409,
  ]);
});

test("a repeated create returns the first result, also at the limit", async () => {
  const hostel = await createHostelWithTips(99);
  const id = randomUUID();
  await createTip(hostel, { id, title: "First" });

  const tip = await createTip(hostel, { id, title: "Second" });

  expect(tip.title).toBe("First");
});
