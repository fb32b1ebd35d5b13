import mapValues from "lodash-es/mapValues.js";
import KNOWN_COLUMN_NAMES from "./columnNames.json" with { type: "json" };
import { foldKeyword } from "./text.rules.js";

/** A column mapping gives each of these fields a column name, or null. */
export const IMPORT_FIELDS = Object.keys(KNOWN_COLUMN_NAMES);

// In order of preference, for a file that has several of one field's names.
const KEYWORDS_BY_FIELD = mapValues(KNOWN_COLUMN_NAMES, (names) =>
  names.map(foldKeyword),
);
const UNQUALIFIED_NAME_KEYWORDS = ["name", "nombre", "nome", "nom"];

/** "Name" is the surname beside "Vorname", the first name beside "Surname", and otherwise the full name. */
function getUnqualifiedNameField({ surname, firstName }) {
  if (surname) {
    return "firstName";
  }
  return firstName ? "surname" : "fullName";
}

export function detectColumnMapping(columnNames) {
  const columnKeywords = columnNames.map(foldKeyword);

  function findColumnName(keywords) {
    const keyword = keywords.find((candidate) =>
      columnKeywords.includes(candidate),
    );
    return keyword ? columnNames[columnKeywords.indexOf(keyword)] : null;
  }

  const mapping = mapValues(KEYWORDS_BY_FIELD, findColumnName);
  mapping[getUnqualifiedNameField(mapping)] ??= findColumnName(
    UNQUALIFIED_NAME_KEYWORDS,
  );
  return mapping;
}

export function listMissingFields(mapping) {
  const nameField = mapping.fullName ? "fullName" : "surname";
  return ["reference", nameField, "arrival", "departure"].filter(
    (field) => !mapping[field],
  );
}
