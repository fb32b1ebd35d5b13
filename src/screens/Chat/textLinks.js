// Unicode's general and CJK punctuation ends a URL. That includes the controls that reverse the direction of text.
const URL_CHARACTER = String.raw`[^\s<>"«»()\u2000-\u206f\u3000-\u303f]`;
const PARENTHESIZED_PART = String.raw`\(${URL_CHARACTER}*\)`;
const LAST_CHARACTER = `(?![.,;:!?'])${URL_CHARACTER}`;

const URL_PATTERN = new RegExp(
  `(https?://(?:${URL_CHARACTER}|${PARENTHESIZED_PART})*(?:${LAST_CHARACTER}|${PARENTHESIZED_PART}))`,
  "i",
);

/** Splits `text` into `{ text, isUrl }` segments. Only http and https addresses are URLs. */
export function splitAtUrls(text) {
  // The pattern's capture group puts each match at an odd index.
  return text.split(URL_PATTERN).map((segmentText, index) => ({
    text: segmentText,
    isUrl: index % 2 === 1,
  }));
}

export function listUrls(text) {
  const urlSegments = splitAtUrls(text).filter(({ isUrl }) => isUrl);
  return [...new Set(urlSegments.map((segment) => segment.text))];
}
