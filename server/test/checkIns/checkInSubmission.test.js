import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { checkIns } from "../../src/db/schema/checkIns.js";
import { createSubmittedCheckIn, postCheckIn } from "../factories/checkIns.js";
import { createHostel } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { server } from "../support/testServer.js";

async function createGuestAtNewHostel(booking) {
  return createGuest(await createHostel(server), { booking });
}

test("a valid form becomes a submitted check-in", async () => {
  const response = await postCheckIn(await createGuestAtNewHostel());

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    status: "submitted",
    checkInQrCode: null,
    pmsSync: null,
  });
});

test("accepts a guest who turns 16 on the arrival date", async () => {
  const guest = await createGuestAtNewHostel({ arrival: "2030-03-16" });

  expect((await postCheckIn(guest, { birthDate: "2014-03-16" })).status).toBe(
    201,
  );
});

test("rejects a guest who turns 16 the day after arrival", async () => {
  const guest = await createGuestAtNewHostel({ arrival: "2030-03-16" });

  const response = await postCheckIn(guest, { birthDate: "2014-03-17" });

  expect(response.body.fields).toEqual({ birthDate: ["GUEST_UNDER_AGE"] });
});

test.each([
  ["docNumber", "AB-12", "DOC_NUMBER_INVALID"],
  ["docNumber", "A".repeat(21), "DOC_NUMBER_INVALID"],
  ["termsAccepted", false, "TERMS_NOT_ACCEPTED"],
  ["nationality", "ZZ", "INVALID"],
  ["birthDate", "1999-02-30", "INVALID"],
  ["fullName", "  ", "REQUIRED"],
])("rejects %s=%s with %s", async (field, value, expectedCode) => {
  const response = await postCheckIn(await createGuestAtNewHostel(), {
    [field]: value,
  });

  expect(response.status).toBe(422);
  expect(response.body.fields).toEqual({ [field]: [expectedCode] });
});

test("strips spaces and hyphens from the document number", async () => {
  const checkIn = await createSubmittedCheckIn(await createGuestAtNewHostel(), {
    docNumber: "xdb 482-913",
  });

  expect(checkIn.docNumber).toBe("XDB482913");
});

test("accepts Kosovo as a nationality", async () => {
  expect(
    (await postCheckIn(await createGuestAtNewHostel(), { nationality: "XK" }))
      .status,
  ).toBe(201);
});

test("rejects a check-in 4 days before arrival", async () => {
  const guest = await createGuestAtNewHostel({
    arrival: "2030-03-18",
    departure: "2030-03-20",
  });

  expect((await postCheckIn(guest)).body.code).toBe("CHECK_IN_NOT_OPEN");
});

test("a submitted check-in cannot be changed", async () => {
  const guest = await createGuestAtNewHostel();
  await createSubmittedCheckIn(guest);

  expect((await postCheckIn(guest, { arrivalTime: "20:00" })).body.code).toBe(
    "CHECK_IN_ALREADY_SUBMITTED",
  );
});

test("parallel submissions with one id return one check-in", async () => {
  const guest = await createGuestAtNewHostel();
  const id = randomUUID();

  const responses = await Promise.all([
    postCheckIn(guest, { id }),
    postCheckIn(guest, { id }),
  ]);

  expect(responses.map(({ body }) => body.id)).toEqual([id, id]);
});

test("rejects the id of another guest's check-in", async () => {
  const { id } = await createSubmittedCheckIn(await createGuestAtNewHostel());

  expect(
    (await postCheckIn(await createGuestAtNewHostel(), { id })).body.code,
  ).toBe("ID_CONFLICT");
});

test("stores the document number and birth date encrypted", async () => {
  const { id } = await createSubmittedCheckIn(await createGuestAtNewHostel(), {
    docNumber: "XDB482913",
    birthDate: "1999-05-03",
  });

  const [row] = await server.db
    .select()
    .from(checkIns)
    .where(eq(checkIns.id, id));

  expect(JSON.stringify(row)).not.toMatch(/XDB482913|1999-05-03/);
});
