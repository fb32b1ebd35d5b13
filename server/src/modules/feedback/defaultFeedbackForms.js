import { feedbackForms } from "../../db/schema/feedback.js";

// The app shows these English labels in the reader's language.
const CLEANLINESS = { id: "cleanliness", type: "rating", label: "Cleanliness" };
const STAFF = { id: "staff", type: "rating", label: "Staff" };
const ATMOSPHERE = { id: "atmosphere", type: "rating", label: "Atmosphere" };
const VALUE = { id: "value", type: "rating", label: "Value for money" };
const IMPROVEMENT = {
  id: "improvement",
  type: "text",
  label: "What could we do better?",
};
const SUMMARY = {
  id: "summary",
  type: "text",
  label: "What would you tell a friend about us?",
};

const DEFAULT_FORMS = [
  {
    trigger: "mid_stay",
    questions: [CLEANLINESS, STAFF, ATMOSPHERE, IMPROVEMENT],
  },
  {
    trigger: "checkout",
    questions: [CLEANLINESS, STAFF, ATMOSPHERE, VALUE, SUMMARY],
  },
];

export async function insertDefaultFeedbackForms({ clock }, tx, hostelId) {
  await tx.insert(feedbackForms).values(
    DEFAULT_FORMS.map((form) => ({
      ...form,
      hostelId,
      active: true,
      createdAt: clock.now(),
    })),
  );
}
