import { v4 as generateUuid } from "uuid";

// The overall rating has position 1 and is not in a form's `questions`.
const FIRST_POSITION = 2;

export const getPositionAtIndex = (index) => index + FIRST_POSITION;
export const getIndexAtPosition = (position) => position - FIRST_POSITION;

export const hasLabel = ({ label }) => label.trim() !== "";

export function removeQuestion(questions, questionId) {
  return questions.filter(({ id }) => id !== questionId);
}

/** Returns `questions` with `question` at `index`, replacing any question with its id. */
export function upsertQuestion(questions, { question, index }) {
  const otherQuestions = removeQuestion(questions, question.id);
  const hasChangedType = questions.some(
    ({ id, type }) => id === question.id && type !== question.type,
  );

  return [
    ...otherQuestions.slice(0, index),
    // A guest's draft stores answers by id, and the server rejects an answer of the previous type.
    hasChangedType ? { ...question, id: generateUuid() } : question,
    ...otherQuestions.slice(index),
  ];
}
