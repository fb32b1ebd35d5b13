import { randomUUID } from "node:crypto";
import { times } from "lodash-es";
import { expect, test } from "vitest";
import { createFeedback, postFeedbackForm } from "../factories/feedback.js";
import { createHostel } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { server } from "../support/testServer.js";

const QUESTION = { id: "breakfast", type: "rating", label: "Breakfast" };

async function listForms(user, hostel) {
  return (await user.get("/feedback-forms", { hostelId: hostel.id })).body
    .items;
}

async function createAnsweredForm() {
  const hostel = await createHostel(server);
  const response = await createFeedback(await createGuest(hostel), {
    answers: { cleanliness: 4 },
  });
  return {
    manager: hostel.manager,
    formPath: `/feedback-forms/${response.formId}`,
    responsePath: `/feedback/${response.id}`,
  };
}

test("a new hostel has an active form for each trigger", async () => {
  const hostel = await createHostel(server);

  expect(await listForms(hostel.manager, hostel)).toMatchObject([
    { trigger: "mid_stay", active: true },
    { trigger: "checkout", active: true },
  ]);
});

test("activating a form replaces the active form of its trigger", async () => {
  const hostel = await createHostel(server);
  const { body: form } = await postFeedbackForm(hostel, { active: false });

  await hostel.manager.patch(`/feedback-forms/${form.id}`, { active: true });

  expect(await listForms(await createGuest(hostel), hostel)).toMatchObject([
    { id: form.id },
    { trigger: "checkout" },
  ]);
});

test("a guest does not get an inactive form", async () => {
  const hostel = await createHostel(server);
  await postFeedbackForm(hostel, { active: false });

  expect(await listForms(await createGuest(hostel), hostel)).toHaveLength(2);
});

test("repeating a create with the same id adds one form", async () => {
  const hostel = await createHostel(server);
  const id = randomUUID();

  await postFeedbackForm(hostel, { id });
  await postFeedbackForm(hostel, { id });

  expect(await listForms(hostel.manager, hostel)).toHaveLength(3);
});

test("editing a form leaves old responses readable", async () => {
  const { manager, formPath, responsePath } = await createAnsweredForm();

  await manager.patch(formPath, { questions: [QUESTION] }).expect(200);

  const { body } = await manager.get(responsePath);
  expect(body.questions[0]).toEqual({
    id: "cleanliness",
    type: "rating",
    label: "Cleanliness",
  });
  expect(body.answers).toEqual({ cleanliness: 4 });
});

test("deleting a form keeps its responses", async () => {
  const { manager, formPath, responsePath } = await createAnsweredForm();

  await manager.delete(formPath);

  expect((await manager.get(responsePath)).body).toMatchObject({
    formId: null,
    answers: { cleanliness: 4 },
  });
});

test.each([
  ["a repeated id", [QUESTION, QUESTION]],
  ["the id __proto__", [{ ...QUESTION, id: "__proto__" }]],
  ["a blank label", [{ ...QUESTION, label: " " }]],
  ["16 entries", times(16, (index) => ({ ...QUESTION, id: `q${index}` }))],
])("rejects questions with %s", async (description, questions) => {
  const response = await postFeedbackForm(await createHostel(server), {
    questions,
  });

  expect(response.status).toBe(422);
});

test("rejects a hostel's 21st form", async () => {
  const hostel = await createHostel(server);
  await Promise.all(times(18, () => postFeedbackForm(hostel)));

  const response = await postFeedbackForm(hostel);

  expect(response.body.code).toBe("FEEDBACK_FORM_LIMIT_REACHED");
});
