import { and, eq } from "drizzle-orm";
import { DateTime } from "luxon";
import { addDuration, getInstant } from "../../calendar.js";
import { equalsAny } from "../../db/conditions.js";
import { activities, activityMembers } from "../../db/schema/activities.js";
import { hostels } from "../../db/schema/hostels.js";
import { getTranslator } from "../../i18n.js";
import { listActiveStays } from "../access/access.rules.js";
import { isScheduledActivity } from "../activities/activities.conditions.js";
import { listStayFeedbackPrompts } from "../feedback/feedbackPrompts.service.js";
import { getNotificationPreferences } from "../notifications/notificationPreferences.service.js";
import { listUserStays } from "../stays/stays.service.js";

// Check-in opens at midnight, so its reminder is delayed until the morning.
const CHECK_IN_REMINDER_TIME = "10:00";
const ACTIVITY_LEAD_MINUTES = 60;
// iOS keeps at most 64 scheduled notifications per app.
const MAX_REMINDER_COUNT = 40;

function listCheckInReminders(stays) {
  return stays
    .filter((stay) => stay.booking.status === "confirmed" && !stay.checkIn)
    .map(({ id, hostel, checkInOpensOn }) => ({
      id: `checkIn:${id}`,
      hostelId: hostel.id,
      kind: "stay",
      messageKey: "reminders.checkInOpens",
      values: { hostelName: hostel.name },
      target: { type: "checkIn", id, stayId: id },
      remindAt: getInstant({
        date: checkInOpensOn,
        time: CHECK_IN_REMINDER_TIME,
        timezone: hostel.timezone,
      }),
    }));
}

async function listFeedbackReminders(context, { caller, stays }) {
  const prompts = await listStayFeedbackPrompts(context, caller.stays);
  const hostelNamesById = new Map(
    stays.map(({ hostel }) => [hostel.id, hostel.name]),
  );

  return prompts.map(({ stayId, hostelId, trigger, promptAt }) => ({
    id: `feedback:${stayId}:${trigger}`,
    hostelId,
    kind: "stay",
    messageKey: `reminders.feedback.${trigger}`,
    values: { hostelName: hostelNamesById.get(hostelId) },
    target: { type: "feedback", id: stayId, stayId, trigger },
    remindAt: promptAt,
  }));
}

async function listActivityReminders({ db, clock }, caller) {
  const hostelIds = [...caller.memberships, ...listActiveStays(caller)].map(
    ({ hostelId }) => hostelId,
  );
  const rows = await db
    .select({ activity: activities, timezone: hostels.timezone })
    .from(activityMembers)
    .innerJoin(activities, eq(activities.id, activityMembers.activityId))
    .innerJoin(hostels, eq(hostels.id, activities.hostelId))
    .where(
      and(
        eq(activityMembers.userId, caller.userId),
        equalsAny(activities.hostelId, hostelIds),
        isScheduledActivity(clock.now()),
      ),
    );

  return rows.map(({ activity, timezone }) => ({
    id: `activity:${activity.id}`,
    hostelId: activity.hostelId,
    kind: "activity",
    messageKey: "reminders.activityStarts",
    values: {
      title: activity.title,
      meetingPoint: activity.meetingPoint,
      time: DateTime.fromJSDate(activity.startsAt)
        .setZone(timezone)
        .toFormat("HH:mm"),
    },
    target: { type: "activity", id: activity.id },
    remindAt: addDuration(activity.startsAt, {
      minutes: -ACTIVITY_LEAD_MINUTES,
    }),
  }));
}

/** Computed on each call, so reminders follow a moved booking, an answered form and a cancelled activity. */
export async function listReminders(context, { caller }) {
  const t = getTranslator(caller.user.locale);
  const now = context.clock.now();
  const { mutedKinds } = await getNotificationPreferences(context, { caller });
  const stays = await listUserStays(context, caller.userId);

  const reminders = [
    ...listCheckInReminders(stays),
    ...(await listFeedbackReminders(context, { caller, stays })),
    ...(await listActivityReminders(context, caller)),
  ];
  const items = reminders
    .filter(
      ({ kind, remindAt }) => remindAt > now && !mutedKinds.includes(kind),
    )
    .sort((first, second) => first.remindAt - second.remindAt)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ messageKey, values, ...reminder }) => ({
      ...reminder,
      title: t(`${messageKey}.title`, values),
      body: t(`${messageKey}.body`, values),
    }));
  return { items, nextCursor: null };
}
