import { addDays, getInstant } from "../../src/calendar.js";
import {
  createActivity,
  joinActivity,
} from "../../test/factories/activities.js";
import {
  createMessage,
  markRead,
  reportMessage,
} from "../../test/factories/messages.js";
import { getResponseBody } from "../../test/factories/users.js";

/** Returns the next instant at which the hostel's clocks show `time`. */
function getNextOccurrence({ hostel: { timezone }, now, today }, time) {
  const instantToday = getInstant({ date: today, time, timezone });
  return instantToday > now
    ? instantToday
    : getInstant({ date: addDays(today, 1), time, timezone });
}

export async function seedCommunity(demo) {
  const { hostel, staff, guests, setTimeAgo } = demo;
  const { tom, lucas, jonas, yuna, priya, mateus } = guests;

  async function postChatMessage(minutes, author, text, threadId = hostel.id) {
    await setTimeAgo({ minutes });
    return createMessage(author, threadId, text);
  }

  async function seedActivity({ creator, members, time, ...fields }) {
    const startsAt = getNextOccurrence(demo, time);
    const activity = await createActivity(creator, {
      hostelId: hostel.id,
      startsAt,
      ...fields,
    });
    for (const member of members) {
      await joinActivity(member, activity);
    }
    return activity;
  }

  for (const guest of Object.values(guests)) {
    await getResponseBody(guest.patch("/me", { communityRulesAccepted: true }));
  }

  await postChatMessage(
    1620,
    lucas,
    "Does anyone have a type L adapter I could borrow?",
  );
  await postChatMessage(
    1612,
    tom,
    "I have a spare. Dorm 2, top bunk by the door",
  );
  await postChatMessage(1610, lucas, "Legend, thank you");
  const advertisement = await postChatMessage(
    300,
    lucas,
    "Selling cheap ferry tickets, cash only. Find me in the lobby",
  );
  await reportMessage(jonas, advertisement.id, "spam");

  await postChatMessage(
    180,
    staff,
    "Pizza is on the house for card night. Bring your best poker face!",
  );
  await seedActivity({
    creator: staff,
    members: [tom, lucas],
    title: "Cards and pizza",
    time: "21:00",
    meetingPoint: "Common room",
    cap: 10,
  });

  await setTimeAgo({ minutes: 40 });
  await seedActivity({
    creator: priya,
    members: [lucas],
    title: "Share a taxi to the market",
    time: "07:30",
    meetingPoint: "Reception",
    cap: 2,
  });

  await postChatMessage(30, jonas, "Anyone up for the viewpoint at sunset?");
  const hike = await seedActivity({
    creator: jonas,
    members: [yuna, priya, lucas],
    title: "Sunset hike",
    time: "19:00",
    meetingPoint: "Front steps",
    cap: 8,
  });
  await postChatMessage(22, yuna, "I am in. I will bring snacks");
  await postChatMessage(
    20,
    jonas,
    "It's about 40 minutes up, so wear real shoes.",
    hike.id,
  );
  await postChatMessage(18, priya, "I can bring a speaker", hike.id);
  const lastReadMessage = await postChatMessage(
    10,
    tom,
    "Went yesterday, the view is unreal",
  );
  for (const user of [hostel.manager, staff, ...Object.values(guests)]) {
    await markRead(user, lastReadMessage);
  }
  await postChatMessage(
    5,
    mateus,
    "Arriving tomorrow, save some sunset for me!",
  );
}
