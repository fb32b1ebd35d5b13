import { and, eq, isNotNull } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { activities } from "../../db/schema/activities.js";
import { reports, userMutes } from "../../db/schema/moderation.js";
import { messages } from "../../db/schema/threads.js";
import { users } from "../../db/schema/users.js";
import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import { NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { getStaffRoom } from "../../realtime/rooms.js";
import { assertStaffAccess } from "../access/access.rules.js";
import { listStaffUserIds } from "../access/access.service.js";
import { notifyUsers } from "../notifications/notifications.service.js";
import { messageFields } from "../threads/threads.sql.js";
import { loadCommunityMessage } from "./communityMessages.js";

const REPORTS_PER_USER = {
  name: "reportsPerUser",
  maxCount: 30,
  windowSeconds: 3600,
};

const reporters = alias(users, "reporters");

function announceReportChange({ realtime }, tx, hostelId) {
  runAfterCommit(tx, () =>
    realtime.invalidateTags(getStaffRoom(hostelId), ["reports"]),
  );
}

/** A second report of the same message by the same user changes nothing. */
export async function reportMessage(context, { caller, messageId, reason }) {
  const { thread, message } = await loadCommunityMessage(context, {
    caller,
    messageId,
  });
  const { hostelId } = thread;
  await context.rateLimiter.consume(REPORTS_PER_USER, caller.userId);

  await runTransaction(context.db, async (tx) => {
    const [report] = await tx
      .insert(reports)
      .values({
        hostelId,
        messageId,
        reporterId: caller.userId,
        reportedUserId: message.authorId,
        reason,
        createdAt: context.clock.now(),
      })
      .onConflictDoNothing()
      .returning({ id: reports.id });
    if (!report) {
      return;
    }

    await notifyUsers(context, tx, {
      userIds: await listStaffUserIds(tx, { hostelId }),
      hostelId,
      kind: "staff_task",
      messageKey: "community.reportCreated",
      target: { type: "report", id: report.id },
    });
    announceReportChange(context, tx, hostelId);
  });
}

/** Open reports are a queue, oldest first. Resolved ones are newest first. */
export async function listReports(
  { db },
  { caller, hostelId, status, cursor, limit },
) {
  assertStaffAccess(caller, hostelId);

  const query = db
    .select({
      id: reports.id,
      reason: reports.reason,
      status: reports.status,
      createdAt: reports.createdAt,
      reporterName: reporters.displayName,
      authorName: users.displayName,
      isAuthorMuted: isNotNull(userMutes.userId),
      message: messageFields,
      activity: {
        id: activities.id,
        title: activities.title,
        meetingPoint: activities.meetingPoint,
      },
    })
    .from(reports)
    .innerJoin(messages, eq(messages.id, reports.messageId))
    .innerJoin(users, eq(users.id, reports.reportedUserId))
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(activities, eq(activities.id, messages.activityId))
    .leftJoin(
      userMutes,
      and(
        eq(userMutes.hostelId, hostelId),
        eq(userMutes.userId, reports.reportedUserId),
      ),
    );

  const page = await selectPage(query, {
    where: and(eq(reports.hostelId, hostelId), eq(reports.status, status)),
    sortBy: { createdAt: reports.createdAt, id: reports.id },
    direction: status === "open" ? "asc" : "desc",
    cursor,
    limit,
  });
  const items = page.items.map(({ authorName, message, ...report }) => ({
    ...report,
    message: { ...message, authorName },
  }));
  return { ...page, items };
}

export async function resolveMessageReports(
  context,
  tx,
  { hostelId, messageId },
) {
  await tx
    .update(reports)
    .set({ status: "resolved" })
    .where(eq(reports.messageId, messageId));
  announceReportChange(context, tx, hostelId);
}

/** Keeps the message and resolves every report about it. */
export function dismissReport(context, { caller, reportId }) {
  return runTransaction(context.db, async (tx) => {
    const [report] = await tx
      .select()
      .from(reports)
      .where(eq(reports.id, reportId));
    if (!report) {
      throw new NotFoundError(
        "REPORT_NOT_FOUND",
        `reportId=${reportId} does not exist`,
      );
    }
    assertStaffAccess(caller, report.hostelId);

    await resolveMessageReports(context, tx, report);
  });
}
