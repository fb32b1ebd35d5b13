import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";
import {
  alerts,
  feedbackForms,
  feedbackResponses,
} from "../../src/db/schema/feedback.js";
import { escalateOverdueAlerts } from "../../src/modules/feedback/alertDelivery.service.js";
import {
  createAlert,
  createFollowUpRequest,
  getActiveForm,
  listAlerts,
  postFeedbackForm,
} from "../factories/feedback.js";
import { createHostel, createStaff } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import {
  sendConcurrently,
  sendDuringWrite,
} from "../support/concurrentWrite.js";
import { server } from "../support/testServer.js";

let hostel;
let guest;
let form;

beforeEach(async () => {
  hostel = await createHostel(server);
  guest = await createGuest(hostel);
  form = await getActiveForm(guest, { hostelId: hostel.id });
});

const listStatuses = (responses) => responses.map(({ status }) => status);

const postUnhappyFeedback = (id) =>
  guest.post("/feedback", {
    id,
    stayId: guest.stay.id,
    formId: form.id,
    overallScore: 1,
  });

const postUnhappyFollowUpScore = (alert) =>
  guest.post(`/alerts/${alert.id}/follow-up-score`, { score: 1 });

test("two active forms created at once both succeed", async () => {
  const responses = await sendConcurrently(server, {
    tables: [feedbackForms],
    requests: [postFeedbackForm(hostel), postFeedbackForm(hostel)],
  });

  expect(listStatuses(responses)).toEqual([201, 201]);
});

test("feedback sent during its form's deletion is refused", async () => {
  const response = await sendDuringWrite(server, {
    write: (tx) =>
      tx.delete(feedbackForms).where(eq(feedbackForms.id, form.id)),
    request: postUnhappyFeedback(randomUUID()),
  });

  expect(response.body.code).toBe("FEEDBACK_FORM_NOT_FOUND");
});

test("a concurrent retry with the same id gets the first response", async () => {
  const id = randomUUID();

  const responses = await sendConcurrently(server, {
    tables: [feedbackResponses],
    requests: [postUnhappyFeedback(id), postUnhappyFeedback(id)],
  });

  expect(responses.map(({ body }) => body.id)).toEqual([id, id]);
});

test("one of two concurrent claims succeeds", async () => {
  const staff = await createStaff(hostel);
  const alert = await createAlert(hostel, guest);
  const path = `/alerts/${alert.id}/claim`;

  const responses = await sendConcurrently(server, {
    tables: [alerts],
    requests: [staff.post(path), hostel.manager.post(path)],
  });

  expect(listStatuses(responses).sort()).toEqual([200, 409]);
});

test("two job runners send one alert email", async () => {
  await createAlert(hostel, guest);
  await server.advanceTime({ seconds: 20 });
  // Like an HTTP request, this starts each time that it is awaited.
  const jobRun = {
    then: (resolve) => resolve(escalateOverdueAlerts(server.context)),
  };

  await sendConcurrently(server, {
    tables: [alerts],
    requests: [jobRun, jobRun],
  });
  await server.runJobs();

  expect(server.smtp.listEmailsTo(hostel.manager.email)).toHaveLength(1);
});

test("two concurrent unhappy follow-up scores open one alert", async () => {
  const alert = await createFollowUpRequest(hostel, guest);

  await sendConcurrently(server, {
    tables: [alerts],
    requests: [
      postUnhappyFollowUpScore(alert),
      postUnhappyFollowUpScore(alert),
    ],
  });

  expect(await listAlerts(hostel)).toHaveLength(1);
});

test("a follow-up score does not deadlock with its author's account deletion", async () => {
  const alert = await createFollowUpRequest(hostel, guest);

  const responses = await sendConcurrently(server, {
    tables: [alerts],
    requests: [postUnhappyFollowUpScore(alert), guest.delete("/me")],
  });

  expect(listStatuses(responses)).toEqual([200, 204]);
});
