// The prefix keeps react-hook-form from reading a numeric id as an array index.
export const getAnswerFieldName = (question) => `answer_${question.id}`;

/** Returns the `answers` of a request. A drafted answer to a question that no longer exists is left out. */
export function collectAnswers(questions, formValues) {
  const entries = questions.map((question) => [
    question.id,
    formValues[getAnswerFieldName(question)],
  ]);
  return Object.fromEntries(entries.filter(([, answer]) => answer));
}
