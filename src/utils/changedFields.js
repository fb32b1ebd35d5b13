import isEqual from "lodash/isEqual";
import pickBy from "lodash/pickBy";

/** Returns the entries of `fields` that differ from `savedFields`, so that a save keeps other users' edits to the rest. */
export function pickChangedFields(fields, savedFields) {
  return pickBy(fields, (value, name) => !isEqual(value, savedFields[name]));
}
