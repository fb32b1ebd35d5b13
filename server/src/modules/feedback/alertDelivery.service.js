import { and, eq, lte } from "drizzle-orm";
import { addDuration } from "../../calendar.js";
import { alerts } from "../../db/schema/feedback.js";
import { hostels } from "../../db/schema/hostels.js";
import { memberships } from "../../db/schema/team.js";
import { users } from "../../db/schema/users.js";
import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import { sendEmail } from "../../email/sendEmail.js";
import { getTranslator } from "../../i18n.js";
import { enqueueJob } from "../../jobs/jobQueue.js";
import { getStaffRoom } from "../../realtime/rooms.js";
import { listStaffUserIds } from "../access/access.service.js";
import { notifyUsers } from "../notifications/notifications.service.js";
import { selectAlerts } from "./alerts.service.js";

const RECEIPT_TIMEOUT = { seconds: 20 };
const CLAIM_TIMEOUT = { minutes: 10 };

// An undefined `role` selects staff and managers.
const ESCALATIONS = [
  { reason: "unreceived", deadlineField: "staffEmailDueAt", role: undefined },
  { reason: "unclaimed", deadlineField: "managerEmailDueAt", role: "manager" },
];

/** Inserts an alert with `fields`, tells every staff member and schedules the fallback emails. */
export async function openAlert(context, tx, { guest, ...fields }) {
  const { hostelId, stayId, score, comment } = fields;
  const createdAt = context.clock.now();
  const deadlines = {
    staffEmailDueAt: addDuration(createdAt, RECEIPT_TIMEOUT),
    managerEmailDueAt: addDuration(createdAt, CLAIM_TIMEOUT),
  };

  const [{ alertId }] = await tx
    .insert(alerts)
    .values({ ...fields, ...deadlines, createdAt })
    .returning({ alertId: alerts.id });
  runAfterCommit(tx, () =>
    context.realtime.emit(getStaffRoom(hostelId), "alert:unhappy", {
      alertId,
      hostelId,
      stayId,
      score,
    }),
  );

  await notifyUsers(context, tx, {
    userIds: await listStaffUserIds(tx, { hostelId }),
    hostelId,
    kind: "alert",
    messageKey: "feedback.unhappyGuest",
    values: {
      guestName: guest.displayName,
      score,
      comment,
      context: comment ? "comment" : undefined,
    },
    target: { type: "alert", id: alertId, stayId },
    subjectUserId: guest.id,
  });
  for (const runAt of Object.values(deadlines)) {
    await enqueueJob(context, tx, {
      name: "escalateOverdueAlerts",
      payload: {},
      runAt,
    });
  }
}

async function enqueueOverdueEmails(
  context,
  tx,
  { reason, deadlineField, role },
) {
  // Clearing the deadline in the statement that finds it lets only one job runner get each alert.
  const overdueAlerts = await tx
    .update(alerts)
    .set({ [deadlineField]: null })
    .where(lte(alerts[deadlineField], context.clock.now()))
    .returning({ alertId: alerts.id, hostelId: alerts.hostelId });

  for (const { alertId, hostelId } of overdueAlerts) {
    for (const userId of await listStaffUserIds(tx, { hostelId, role })) {
      await enqueueJob(context, tx, {
        name: "sendAlertEmail",
        payload: { alertId, userId, reason },
      });
    }
  }
}

/** Enqueues one email per recipient, so a rejected address neither stops nor repeats the others. */
export async function escalateOverdueAlerts(context) {
  for (const escalation of ESCALATIONS) {
    await runTransaction(context.db, (tx) =>
      enqueueOverdueEmails(context, tx, escalation),
    );
  }
}

/** Sends nothing once the alert is claimed or `userId` has left the team. */
export async function sendAlertEmail(context, { alertId, userId, reason }) {
  const [alert] = await selectAlerts(context.db).where(eq(alerts.id, alertId));
  const [recipient] = await context.db
    .select({
      email: users.email,
      locale: users.locale,
      hostelName: hostels.name,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(hostels, eq(hostels.id, memberships.hostelId))
    .where(
      and(
        eq(memberships.userId, userId),
        eq(memberships.hostelId, alert.hostelId),
      ),
    );
  if (alert.status !== "open" || !recipient) {
    return;
  }

  const { email, locale, hostelName } = recipient;
  const t = getTranslator(locale);
  const rows = [
    { label: t("feedback.alertEmail.guest"), value: alert.guestName },
    { label: t("feedback.alertEmail.room"), value: alert.room },
    { label: t("feedback.alertEmail.score"), value: `${alert.score}/5` },
    { label: t("feedback.alertEmail.comment"), value: alert.comment },
  ];
  await sendEmail(context, {
    to: email,
    locale,
    subject: t(`feedback.alertEmail.${reason}.subject`, { hostelName }),
    intro: t(`feedback.alertEmail.${reason}.intro`, {
      minuteCount: CLAIM_TIMEOUT.minutes,
    }),
    rows: rows.filter(({ value }) => value),
    outro: t("feedback.alertEmail.outro"),
  });
}
