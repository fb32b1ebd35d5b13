import deburr from "lodash-es/deburr.js";

const ZERO_WIDTH_SPACE = "\u200b";

/** Replaces control characters and each run of white space with one space, and trims the result. */
export function cleanCell(text) {
  return text
    .toWellFormed()
    .normalize()
    .replaceAll(ZERO_WIDTH_SPACE, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

/** Returns a column name or status word without case, accents, spaces and punctuation. */
export function foldKeyword(text) {
  return deburr(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}
