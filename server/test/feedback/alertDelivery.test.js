import { expect, test } from "vitest";
import { createAlert, createHostelWithAlert } from "../factories/feedback.js";
import { createHostel, createStaff } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { connectSocket, listReceivedEvents } from "../support/sockets.js";
import { server } from "../support/testServer.js";

const listSubjects = (user) =>
  server.smtp.listEmailsTo(user.email).map(({ subject }) => subject);

async function runJobsAfter(duration) {
  await server.advanceTime(duration);
  await server.runJobs();
}

test("alert:unhappy reaches every staff member of the hostel and no one else", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const users = [
    hostel.manager,
    await createStaff(hostel),
    guest,
    await createGuest(hostel),
    (await createHostel(server)).manager,
  ];
  const sockets = await Promise.all(
    users.map((user) => connectSocket(server, user)),
  );

  await createAlert(hostel, guest);

  const eventLists = await Promise.all(
    sockets.map((socket) =>
      listReceivedEvents(server, socket, "alert:unhappy"),
    ),
  );
  expect(eventLists.map((events) => events.length)).toEqual([1, 1, 0, 0, 0]);
});

test("staff get a notification with the score and the comment", async () => {
  const { staff } = await createHostelWithAlert(server);

  const { body } = await staff.get("/notifications");

  expect(body.items).toMatchObject([
    { title: "Unhappy guest · 2 of 5", body: "Tom Becker: “No hot water.”" },
  ]);
});

test("staff get an email when no phone acknowledges within 20 seconds", async () => {
  const { staff } = await createHostelWithAlert(server);

  await runJobsAfter({ seconds: 20 });

  expect(server.smtp.listEmailsTo(staff.email)).toMatchObject([
    {
      subject: "Unhappy guest at Seaside Hostel",
      text: expect.stringContaining("Comment: No hot water."),
    },
  ]);
});

test("no email is sent after 19 seconds", async () => {
  const { staff } = await createHostelWithAlert(server);

  await server.advanceTime({ seconds: 19 });
  await server.runCronJobs();

  expect(listSubjects(staff)).toEqual([]);
});

test("one phone's acknowledgement cancels the email for all staff", async () => {
  const { hostel, staff, path } = await createHostelWithAlert(server);
  await hostel.manager.post(`${path}/acknowledge`, { isInForeground: true });

  await runJobsAfter({ seconds: 20 });

  expect(listSubjects(staff)).toEqual([]);
});

test("a phone in the background without a push token does not cancel the email", async () => {
  const { staff, path } = await createHostelWithAlert(server);
  await staff.post(`${path}/acknowledge`, { isInForeground: false });

  await runJobsAfter({ seconds: 20 });

  expect(listSubjects(staff)).toHaveLength(1);
});

test("only managers get an email when nobody claims within 10 minutes", async () => {
  const { hostel, staff, path } = await createHostelWithAlert(server);
  await staff.post(`${path}/acknowledge`, { isInForeground: true });

  await runJobsAfter({ minutes: 10 });

  expect(listSubjects(hostel.manager)).toEqual([
    "An unhappy guest at Seaside Hostel is still waiting",
  ]);
  expect(listSubjects(staff)).toEqual([]);
});

test("a claim cancels both emails", async () => {
  const { hostel, staff, path } = await createHostelWithAlert(server);
  await staff.post(`${path}/claim`);

  await runJobsAfter({ minutes: 10 });

  expect(listSubjects(hostel.manager)).toEqual([]);
});

test("the email is retried after an SMTP failure", async () => {
  const { staff } = await createHostelWithAlert(server);
  server.smtp.isDown = true;
  await runJobsAfter({ seconds: 20 });
  server.smtp.isDown = false;

  await runJobsAfter({ minutes: 1 });

  expect(listSubjects(staff)).toHaveLength(1);
});
