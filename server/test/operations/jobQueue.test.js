import { expect, test } from "vitest";
import { releaseExpiredJobLocks } from "../../src/jobs/jobQueue.js";
import { createConfirmedCheckIn } from "../factories/checkIns.js";
import { connectFakePms, createHostel } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { generateEmail } from "../factories/users.js";
import { server } from "../support/testServer.js";

/** Returns the recipient's address. */
async function enqueueInviteEmail({ id: hostelId, manager }) {
  const email = generateEmail();
  await manager.post("/invites", { hostelId, email, role: "staff" });
  return email;
}

/** Leaves the jobs as a process does that took them `lockAge` ago. */
function lockJobs(lockAge) {
  return server.db.$client.query(
    "update graphile_worker._private_jobs set locked_by = 'other-process', locked_at = now() - $1::interval",
    [lockAge],
  );
}

test.each([
  { lockAge: "3 minutes", expectedEmailCount: 1 },
  { lockAge: "10 seconds", expectedEmailCount: 0 },
])(
  "a job locked for $lockAge sends $expectedEmailCount emails",
  async ({ lockAge, expectedEmailCount }) => {
    const email = await enqueueInviteEmail(await createHostel(server));
    await lockJobs(lockAge);

    await releaseExpiredJobLocks(server.context);
    await server.runJobs();

    expect(server.smtp.listEmailsTo(email)).toHaveLength(expectedEmailCount);
  },
);

test("an email is sent before an earlier PMS event", async () => {
  const hostel = await createHostel(server);
  const pms = await connectFakePms(hostel);
  await createConfirmedCheckIn(hostel, await createGuest(hostel));
  const email = await enqueueInviteEmail(hostel);
  const emailCountsAtPmsEvent = [];
  pms.beforeResponse = () =>
    emailCountsAtPmsEvent.push(server.smtp.listEmailsTo(email).length);

  await server.runJobs();

  expect(emailCountsAtPmsEvent).toEqual([1]);
});
