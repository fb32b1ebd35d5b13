import { and, eq, gt, lte } from "drizzle-orm";
import kebabCase from "lodash-es/kebabCase.js";
import Papa from "papaparse";
import { addDuration, countDays } from "../../calendar.js";
import { exportLinks } from "../../db/schema/exportLinks.js";
import { hostels } from "../../db/schema/hostels.js";
import { memberships } from "../../db/schema/team.js";
import { sessions } from "../../db/schema/users.js";
import { FieldError } from "../../http/errors.js";
import { generateToken, hashToken } from "../../keyring.js";
import { assertManagerAccess } from "../access/access.rules.js";
import { TABLE_BUILDERS } from "./exportTables.js";

const LINK_LIFETIME = { minutes: 1 };
const MAX_DAY_COUNT = 366;
// Without it, Excel reads the file in the system's code page.
const BYTE_ORDER_MARK = "\uFEFF";
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
// Where the list separator is a semicolon, a spreadsheet also starts a cell after a semicolon or a line break in our cells.
const INNER_FORMULA_PATTERN = /[;\r\n](?="*[=+\-@])/g;

function escapeInnerFormulas(cell) {
  return typeof cell === "string"
    ? cell.replace(INNER_FORMULA_PATTERN, (separator) => `${separator}'`)
    : cell;
}

function formatCsv(rows) {
  const escapedRows = rows.map((row) => row.map(escapeInnerFormulas));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(escapedRows, { escapeFormulae: FORMULA_PATTERN })
  );
}

function assertDateRange({ startDate, endDate }) {
  if (endDate < startDate) {
    throw new FieldError(
      "endDate",
      "END_BEFORE_START",
      `endDate=${endDate} is before startDate=${startDate}`,
    );
  }
  const dayCount = countDays(startDate, endDate) + 1;
  if (dayCount > MAX_DAY_COUNT) {
    throw new FieldError(
      "startDate",
      "EXPORT_RANGE_TOO_LONG",
      `dayCount=${dayCount} exceeds maxDayCount=${MAX_DAY_COUNT}`,
      {
        maxDayCount: MAX_DAY_COUNT,
      },
    );
  }
}

export async function createExportLink({ db, clock }, { caller, ...fields }) {
  assertManagerAccess(caller, fields.hostelId);
  assertDateRange(fields);

  const token = generateToken();
  const expiresAt = addDuration(clock.now(), LINK_LIFETIME);
  await db.delete(exportLinks).where(lte(exportLinks.expiresAt, clock.now()));
  await db.insert(exportLinks).values({
    ...fields,
    tokenHash: hashToken(token),
    sessionId: caller.sessionId,
    expiresAt,
  });
  return { path: `/exports/${token}`, expiresAt };
}

async function findManager(db, { sessionId, hostelId }) {
  const [manager] = await db
    .select({ userId: sessions.userId, timezone: hostels.timezone })
    .from(sessions)
    .innerJoin(memberships, eq(memberships.userId, sessions.userId))
    .innerJoin(hostels, eq(hostels.id, memberships.hostelId))
    .where(
      and(
        eq(sessions.id, sessionId),
        eq(hostels.id, hostelId),
        eq(memberships.role, "manager"),
      ),
    );
  return manager;
}

/** Returns `{ fileName, csv }`, or null when the link is unknown, used or expired, or its creator is no longer a manager. */
export async function redeemExportLink(context, token) {
  const { db, clock, logger } = context;
  // Only one of two concurrent requests deletes the row.
  const [link] = await db
    .delete(exportLinks)
    .where(
      and(
        eq(exportLinks.tokenHash, hashToken(token)),
        gt(exportLinks.expiresAt, clock.now()),
      ),
    )
    .returning();
  const manager = link && (await findManager(db, link));
  if (!manager) {
    return null;
  }

  const { hostelId, kind, startDate, endDate } = link;
  const { header, rows } = await TABLE_BUILDERS[kind](context, {
    hostelId,
    startDate,
    endDate,
    timezone: manager.timezone,
  });
  logger.info(
    { userId: manager.userId, hostelId, kind, rowCount: rows.length },
    "Export downloaded",
  );

  return {
    fileName: `${kebabCase(kind)}-${startDate}-to-${endDate}.csv`,
    csv: formatCsv([header, ...rows]),
  };
}
