import { Duration } from "luxon";
import { addDuration, getLocalDate } from "../../src/calendar.js";
import { connectFakePms, createStaff } from "../../test/factories/hostels.js";
import { createUser } from "../../test/factories/users.js";
import { seedCampaigns } from "./seedCampaigns.js";
import { seedCommunity } from "./seedCommunity.js";
import { seedExtras } from "./seedExtras.js";
import { seedFeedback } from "./seedFeedback.js";
import { seedGuests } from "./seedGuests.js";
import { DEMO_TIMEZONE, seedHostel } from "./seedHostel.js";
import { seedInbox } from "./seedInbox.js";
import { seedTips } from "./seedTips.js";
import { TEST_LOGINS } from "./testLogins.js";

const FEATURE_SEEDS = [
  seedExtras,
  seedTips,
  seedInbox,
  seedCommunity,
  seedFeedback,
  seedCampaigns,
];

/** Creates the demo hostel through the API, relative to the time of `server`'s fake clock. */
export async function seedDemo(server) {
  const now = server.clock.now();
  const today = getLocalDate(now, DEMO_TIMEZONE);
  const setTimeAgo = (duration) =>
    server.setTime(addDuration(now, Duration.fromObject(duration).negate()));

  const hostel = await seedHostel(server);
  const pms = await connectFakePms(hostel);
  const staff = await createStaff(hostel, TEST_LOGINS.staff);
  const newUser = await createUser(server, TEST_LOGINS.newUser);
  const guests = await seedGuests({
    server,
    hostel,
    pms,
    staff,
    today,
    setTimeAgo,
  });
  await server.setTime(now);

  const demo = {
    server,
    hostel,
    pms,
    staff,
    newUser,
    guests,
    now,
    today,
    setTimeAgo,
  };
  for (const seedFeature of FEATURE_SEEDS) {
    await seedFeature(demo);
    await server.setTime(now);
  }
  await server.runJobs();
  return demo;
}
