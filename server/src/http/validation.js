import assert from "node:assert/strict";
import { ValidationError } from "./errors.js";

const MAX_REPORTED_ISSUE_COUNT = 50;

/** The default code of a Zod issue. A schema overrides it with `{ error: "ITS_OWN_CODE" }`. */
function getIssueCode({ code, input, origin }) {
  if (input === undefined || input === null || input === "") {
    return "REQUIRED";
  }
  if (code === "too_big") {
    return origin === "string" ? "TOO_LONG" : "TOO_LARGE";
  }
  if (code === "too_small") {
    return origin === "string" ? "TOO_SHORT" : "TOO_SMALL";
  }
  return "INVALID";
}

/** Returns the parsed `input`, or throws a ValidationError whose `fields` are keyed by dotted path. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input ?? {}, { error: getIssueCode });
  if (result.success) {
    return result.data;
  }

  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  const codesByField = new Map();
  for (const { path, message } of issues) {
    const field = path.join(".");
    codesByField.set(field, [...(codesByField.get(field) ?? []), message]);
  }
  const fieldList = [...codesByField.keys()].join(", ");
  throw new ValidationError(
    "VALIDATION_FAILED",
    `Invalid input fields: ${fieldList}`,
    Object.fromEntries(codesByField),
  );
}

/** Throws when `result` differs from the operation's response schema, including by an undeclared field. */
export function assertResponseMatchesSchema({ operationId, response }, result) {
  const json = JSON.parse(JSON.stringify(result));
  const { data, error } = response.safeParse(json);

  assert.ok(
    !error,
    `operationId=${operationId} returned an invalid response: ${error?.message}`,
  );
  assert.deepEqual(json, data);
}
