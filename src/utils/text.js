/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(" · ");
}

export function getFirstName(displayName) {
  return displayName.trim().split(/\s+/)[0];
}

/** Returns the first character of the first and last word. */
export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords =
    words.length > 1 ? [words[0], words[words.length - 1]] : words;
  // Array.from splits by code point, so a character outside the BMP stays whole.
  return outerWords
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

/** "7K4 M9Q" */
export function formatCheckInQrCode(code) {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}
