import { and, eq, sql } from "drizzle-orm";
import { snakeCase, zipObject } from "lodash-es";
import { bookings } from "../../src/db/schema/bookings.js";
import { checkIns } from "../../src/db/schema/checkIns.js";
import {
  alerts,
  feedbackForms,
  feedbackResponses,
} from "../../src/db/schema/feedback.js";
import { offers } from "../../src/db/schema/offers.js";
import { orders } from "../../src/db/schema/orders.js";
import { requests } from "../../src/db/schema/requests.js";
import { stays } from "../../src/db/schema/stays.js";
import { threads } from "../../src/db/schema/threads.js";
import { users } from "../../src/db/schema/users.js";
import { buildAlert, buildResponse } from "./pastFeedbackRows.js";
import { listPastGuests } from "./pastGuests.js";
import {
  buildBooking,
  buildCheckIn,
  buildOrder,
  buildRequest,
  buildStay,
  buildUser,
} from "./pastStayRows.js";

/** Binds `rows`, which must have the same keys in the same order, as one parameter. Drizzle's insert binds each value, which is slower. */
function insertRows(db, table, rows) {
  const columnNames = Object.keys(rows[0]).map(snakeCase);
  const columns = sql.join(columnNames.map(sql.identifier), sql`, `);
  const json = JSON.stringify(
    rows.map((row) => zipObject(columnNames, Object.values(row))),
  );

  return db.execute(sql`
    insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ${json})
  `);
}

/** Inserts half a year of finished stays for Insights, in bulk and not through the API. */
export async function seedPastStays({ server, hostel, staff, now, today }) {
  const { db, keyring } = server.context;
  const hostelId = hostel.id;
  const hostelOffers = await db
    .select()
    .from(offers)
    .where(and(eq(offers.hostelId, hostelId), eq(offers.active, true)))
    .orderBy(offers.createdAt);
  const forms = await db
    .select()
    .from(feedbackForms)
    .where(eq(feedbackForms.hostelId, hostelId));

  const guests = listPastGuests({ hostelId, now, today });
  const appGuests = guests.filter((guest) => guest.hasApp);
  const responseRows = appGuests
    .filter((guest) => guest.hasResponse)
    .map((guest) => buildResponse(guest, forms));
  const requestRows = appGuests
    .filter((guest) => guest.hasRequest)
    .map((guest) => buildRequest(guest, staff));
  const orderRows = appGuests
    .filter((guest) => guest.hasOrder)
    .map((guest) =>
      buildOrder(guest, { hostelOffers, currency: hostel.currency }),
    );
  const alertRows = responseRows
    .filter((response) => response.unhappy)
    .map((response, index) => buildAlert(response, { staff, index }));

  await insertRows(db, bookings, guests.map(buildBooking));
  await insertRows(db, users, appGuests.map(buildUser));
  await insertRows(db, stays, appGuests.map(buildStay));
  await insertRows(
    db,
    checkIns,
    appGuests.map((guest) => buildCheckIn(guest, { staff, keyring })),
  );
  await insertRows(db, feedbackResponses, responseRows);
  await insertRows(db, alerts, alertRows);
  await insertRows(db, orders, orderRows);
  await insertRows(db, requests, requestRows);
  await insertRows(db, threads, [
    ...appGuests.map(({ stayId }) => ({
      id: stayId,
      kind: "staff",
      hostelId,
      stayId,
    })),
    ...requestRows.map(({ id, stayId }) => ({
      id,
      kind: "request",
      hostelId,
      stayId,
    })),
  ]);
}
