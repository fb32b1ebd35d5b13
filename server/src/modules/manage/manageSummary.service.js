import { and, count, eq, isNull, max, min } from "drizzle-orm";
import { getLocalDate } from "../../calendar.js";
import { bookingImportFormats } from "../../db/schema/bookingImports.js";
import { campaigns } from "../../db/schema/campaigns.js";
import { deals } from "../../db/schema/deals.js";
import { feedbackForms } from "../../db/schema/feedback.js";
import { offers } from "../../db/schema/offers.js";
import { orders } from "../../db/schema/orders.js";
import { tips } from "../../db/schema/tips.js";
import { assertStaffAccess } from "../access/access.rules.js";
import { getSatisfactionFigures } from "../insights/feedbackFigures.js";
import { getPeriods } from "../insights/insights.rules.js";

const FEEDBACK_PERIOD_DAYS = 30;

function countPaidOrders(db, { hostelId, today }) {
  return db.$count(
    orders,
    and(
      eq(orders.hostelId, hostelId),
      eq(orders.serviceDate, today),
      eq(orders.status, "paid"),
    ),
  );
}

async function findLastImportedAt(db, hostelId) {
  const [{ lastImportedAt }] = await db
    .select({ lastImportedAt: max(bookingImportFormats.lastImportedAt) })
    .from(bookingImportFormats)
    .where(eq(bookingImportFormats.hostelId, hostelId));
  return lastImportedAt;
}

async function summarizeFeedback(db, { hostelId, now, timezone }) {
  const periods = getPeriods({ now, dayCount: FEEDBACK_PERIOD_DAYS, timezone });
  const { responseCount, averageScore } = await getSatisfactionFigures(db, {
    ...periods.current,
    hostelId,
  });
  return { responseCount, averageScore };
}

async function countContent(db, hostelId) {
  const countRows = (table, condition) =>
    db.$count(table, and(eq(table.hostelId, hostelId), condition));

  return {
    offers: await countRows(offers, isNull(offers.deletedAt)),
    deals: await countRows(deals, isNull(deals.deletedAt)),
    tips: await countRows(tips),
    forms: await countRows(feedbackForms),
  };
}

async function summarizeCampaigns(db, hostelId) {
  const [summary] = await db
    .select({ scheduledCount: count(), nextSendAt: min(campaigns.sendAt) })
    .from(campaigns)
    .where(
      and(eq(campaigns.hostelId, hostelId), eq(campaigns.status, "scheduled")),
    );
  return summary;
}

export async function getManageSummary({ db, clock }, { caller, hostelId }) {
  const { timezone } = assertStaffAccess(caller, hostelId);
  const now = clock.now();
  const today = getLocalDate(now, timezone);

  return {
    todayOrderCount: await countPaidOrders(db, { hostelId, today }),
    lastImportedAt: await findLastImportedAt(db, hostelId),
    feedback: await summarizeFeedback(db, { hostelId, now, timezone }),
    contentCounts: await countContent(db, hostelId),
    campaigns: await summarizeCampaigns(db, hostelId),
  };
}
