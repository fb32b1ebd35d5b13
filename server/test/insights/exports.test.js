import Papa from "papaparse";
import { expect, test } from "vitest";
import { exportLinks } from "../../src/db/schema/exportLinks.js";
import {
  createConfirmedCheckIn,
  createSubmittedCheckIn,
} from "../factories/checkIns.js";
import { createOffer, createPaidOrder } from "../factories/extras.js";
import {
  createFeedback,
  createFollowUpRequest,
  listAlerts,
} from "../factories/feedback.js";
import { createHostel, createStaff } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { createApiClient, getResponseBody } from "../factories/users.js";
import { sendConcurrently } from "../support/concurrentWrite.js";
import { server } from "../support/testServer.js";

const browser = createApiClient(server);

function postExportLink(hostel, { user = hostel.manager, ...fields } = {}) {
  return user.post("/export-links", {
    hostelId: hostel.id,
    kind: "check_ins",
    startDate: "2030-03-01",
    endDate: "2030-03-14",
    ...fields,
  });
}

const createExportLink = (hostel, fields) =>
  getResponseBody(postExportLink(hostel, fields));

async function downloadRows(hostel, kind) {
  const { path } = await createExportLink(hostel, { kind });
  const { text } = await browser.get(path).expect(200);
  return Papa.parse(text, { header: true }).data;
}

test("exports an order with its amount in major units and the hostel's time", async () => {
  const hostel = await createHostel(server);
  const offer = await createOffer(hostel, { priceMinor: 1250 });
  await createPaidOrder(server, {
    guest: await createGuest(hostel),
    offer,
    quantity: 3,
  });

  expect(await downloadRows(hostel, "orders")).toMatchObject([
    {
      "Paid at": "2030-03-14 12:00",
      Guest: "Ana Lopez",
      Offer: "Walking tour",
      Quantity: "3",
      Amount: "37.50",
      Currency: "USD",
    },
  ]);
});

test("exports feedback with a column for each question", async () => {
  const hostel = await createHostel(server);
  await createFeedback(await createGuest(hostel), {
    answers: { staff: 4, improvement: 'Más "café", por favor\n☕' },
  });

  expect(await downloadRows(hostel, "feedback")).toMatchObject([
    {
      "Overall score": "5",
      Cleanliness: "",
      Staff: "4",
      "What could we do better?": 'Más "café", por favor\n☕',
    },
  ]);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1+1\nsecond line"])(
  "the answer %j is exported as text",
  async (improvement) => {
    const hostel = await createHostel(server);
    await createFeedback(await createGuest(hostel), {
      answers: { improvement },
    });

    const [row] = await downloadRows(hostel, "feedback");

    expect(row["What could we do better?"]).toBe(`'${improvement}`);
  },
);

test.each(["Nice;=1+1;", "Nice\n=1+1;", 'Nice;"=1+1;'])(
  "the answer %j starts no formula when the file is split at semicolons",
  async (improvement) => {
    const hostel = await createHostel(server);
    await createFeedback(await createGuest(hostel), {
      answers: { improvement },
    });
    const { path } = await createExportLink(hostel, { kind: "feedback" });

    const { text } = await browser.get(path);

    const cells = text.replaceAll('"', "").split(/[;\n]/);
    expect(cells).toContain("'=1+1");
  },
);

test("exports a follow-up score in the row of its response", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const alert = await createFollowUpRequest(hostel, guest);
  await guest.post(`/alerts/${alert.id}/follow-up-score`, {
    score: 5,
    comment: "Fixed, thanks.",
  });

  expect(await downloadRows(hostel, "feedback")).toMatchObject([
    {
      "Overall score": "2",
      "Follow-up score": "5",
      "Follow-up comment": "Fixed, thanks.",
    },
  ]);
});

test("a follow-up comment stays on the line of its score", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const firstAlert = await createFollowUpRequest(hostel, guest);
  await guest.post(`/alerts/${firstAlert.id}/follow-up-score`, { score: 2 });
  await server.advanceTime({ minutes: 1 });
  const [{ id }] = await listAlerts(hostel, { filter: "unresolved" });
  await hostel.manager.post(`/alerts/${id}/resolve`, {
    requestFollowUpScore: true,
  });
  await guest.post(`/alerts/${id}/follow-up-score`, {
    score: 5,
    comment: "Great now",
  });

  expect(await downloadRows(hostel, "feedback")).toMatchObject([
    { "Follow-up score": "2\n5", "Follow-up comment": "\nGreat now" },
  ]);
});

test("the date range ends at the hostel's midnight", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  await server.setTime("2030-03-14T23:59-03:00");
  await createFeedback(guest);
  await server.setTime("2030-03-15T00:00-03:00");
  await createFeedback(guest, { trigger: "checkout" });

  expect(await downloadRows(hostel, "feedback")).toMatchObject([
    { "Sent at": "2030-03-14 23:59" },
  ]);
});

test("the register holds only the hostel's confirmed check-ins", async () => {
  const hostel = await createHostel(server);
  const otherHostel = await createHostel(server);
  await createConfirmedCheckIn(hostel, await createGuest(hostel));
  await createSubmittedCheckIn(await createGuest(hostel));
  await createConfirmedCheckIn(otherHostel, await createGuest(otherHostel));

  expect(await downloadRows(hostel, "check_ins")).toMatchObject([
    {
      "Full name": "Ana Lopez",
      "Date of birth": "1999-05-03",
      "Document number": "XDB482913",
    },
  ]);
});

test("the file is a named attachment that is not cached", async () => {
  const { path } = await createExportLink(await createHostel(server));

  expect((await browser.get(path)).headers).toMatchObject({
    "content-type": "text/csv; charset=utf-8",
    "content-disposition":
      "attachment; filename=check-ins-2030-03-01-to-2030-03-14.csv",
    "cache-control": "no-store",
  });
});

test("a link works once", async () => {
  const { path } = await createExportLink(await createHostel(server));

  const responses = await sendConcurrently(server, {
    tables: [exportLinks],
    requests: [browser.get(path), browser.get(path)],
  });

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
});

test("a link expires after a minute", async () => {
  const { path } = await createExportLink(await createHostel(server));

  await server.advanceTime({ minutes: 1 });

  expect((await browser.get(path)).status).toBe(404);
});

test("a link ends when its manager is demoted", async () => {
  const hostel = await createHostel(server);
  const user = await createStaff(hostel, { role: "manager" });
  const { path } = await createExportLink(hostel, { user });

  await hostel.manager
    .patch(`/hostels/${hostel.id}/team-members/${user.id}`, { role: "staff" })
    .expect(200);

  expect((await browser.get(path)).status).toBe(404);
});

test("a link ends when its manager signs out", async () => {
  const hostel = await createHostel(server);
  const { path } = await createExportLink(hostel);

  await hostel.manager.delete("/auth/session");

  expect((await browser.get(path)).status).toBe(404);
});

test.each([
  ["2030-03-15", "END_BEFORE_START"],
  ["2029-03-13", "EXPORT_RANGE_TOO_LONG"],
])(
  "a range from %s to 2030-03-14 fails with %s",
  async (startDate, expectedCode) => {
    const { body } = await postExportLink(await createHostel(server), {
      startDate,
    });

    expect(body.code).toBe(expectedCode);
  },
);
