import deburr from "lodash-es/deburr.js";

// Spaces, dashes, periods, apostrophe variants and invisible formatting characters.
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}.'`‘’ʻʼ]/gu;

/** Returns `name` without case, Latin accents and separators. Letters of other scripts are kept. */
export function foldName(name) {
  // NFKD separates accents from their letters. deburr removes them and maps ø, ł, ß, ı and đ.
  const foldedName = deburr(name.normalize("NFKD").toLowerCase()).replace(
    SEPARATOR_PATTERN,
    "",
  );
  // Names that consist only of separators must not all become the same empty string.
  return foldedName || name;
}

/** Returns "a b c", "b c" and "c" for the `words` a, b and c. */
function listTrailingPhrases(words) {
  return words.map((word, index) => words.slice(index).join(" "));
}

/** Returns the booking's surname and the trailing words of its `fullName`, all folded. */
function listFoldedSurnames({ surname, fullName }) {
  const words = fullName?.split(/\s+/) ?? [];
  return [surname, ...listTrailingPhrases(words)].map(foldName);
}

export function matchesBookingSurname(booking, surname) {
  return listFoldedSurnames(booking).includes(foldName(surname));
}

/** Returns whether consecutive words of `fullName` match the booking's surname. */
export function containsBookingSurname(booking, fullName) {
  const foldedSurnames = listFoldedSurnames(booking);
  const words = fullName.split(/[\s,\p{Pd}]+/u);
  const phrases = words.flatMap((word, index) =>
    listTrailingPhrases(words.slice(0, index + 1)),
  );
  return phrases.some((phrase) => foldedSurnames.includes(foldName(phrase)));
}
