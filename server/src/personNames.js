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

/** Returns whether `surname` is the booking's surname, or the trailing words of its `fullName`. */
export function matchesBookingSurname(booking, surname) {
  const words = booking.fullName?.split(/\s+/) ?? [];
  const trailingPhrases = words.map((word, index) =>
    words.slice(index).join(" "),
  );

  return [booking.surname, ...trailingPhrases]
    .map(foldName)
    .includes(foldName(surname));
}

/** Returns whether consecutive words of `fullName` match the booking's surname. */
export function containsBookingSurname(booking, fullName) {
  const words = fullName.split(/[\s,\p{Pd}]+/u);

  for (let startIndex = 0; startIndex < words.length; startIndex += 1) {
    for (
      let endIndex = startIndex + 1;
      endIndex <= words.length;
      endIndex += 1
    ) {
      if (
        matchesBookingSurname(
          booking,
          words.slice(startIndex, endIndex).join(" "),
        )
      ) {
        return true;
      }
    }
  }
  return false;
}
