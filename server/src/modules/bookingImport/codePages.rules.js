import iconv from "iconv-lite";
import { chardet } from "jschardet";
import compact from "lodash-es/compact.js";
import orderBy from "lodash-es/orderBy.js";
import sortBy from "lodash-es/sortBy.js";
import union from "lodash-es/union.js";
import uniq from "lodash-es/uniq.js";
import uniqBy from "lodash-es/uniqBy.js";
import { cleanCell } from "./text.rules.js";

export const DEFAULT_CODE_PAGE = "cp1252";
/** Names that both jschardet and iconv-lite accept. */
export const CODE_PAGES = [
  "cp1250",
  "cp1251",
  "cp1252",
  "cp1253",
  "cp1254",
  "cp1255",
  "cp1256",
  "cp1257",
  "cp1258",
  "cp850",
  "cp852",
  "cp866",
  "cp874",
  "cp932",
  "cp949",
  "big5hkscs",
  "gb18030",
  "iso8859-2",
  "mac-roman",
];

// Matches bytes. The later bytes of a Chinese, Japanese or Korean character can be digits, or as low as "@".
const WORD_PATTERN = /[0-9@-\xff]+/g;
const LAST_ASCII_BYTE = 0x7f;
const UNDEFINED_CHARACTER_PATTERN = /[\p{Cc}\p{Co}\ufffd]/gu;
const REPLACEMENT_CHARACTER = "\ufffd";
// Longer than any value that is imported.
const MAX_WORD_BYTE_COUNT = 1000;
const MIN_SAMPLE_WORD_COUNT = 2;
const MAX_SAMPLE_WORD_LENGTH = 30;

/** Returns the first word that holds each non-ASCII byte value, so at most 128 words. */
function listNonAsciiWords(bytes, delimiter) {
  const byteText = bytes.toString("latin1").replaceAll(delimiter, " ");
  const wordsByByte = {};
  for (const [word] of byteText.matchAll(WORD_PATTERN)) {
    // A word of no-break spaces would be a blank option.
    if (word.length > MAX_WORD_BYTE_COUNT || word.trim() === "") {
      continue;
    }
    for (const byte of word) {
      if (byte.charCodeAt(0) > LAST_ASCII_BYTE) {
        wordsByByte[byte] ??= word;
      }
    }
  }
  return uniq(Object.values(wordsByByte)).map((word) =>
    Buffer.from(word, "latin1"),
  );
}

/** Marks each character that `codePage` does not define. Left invisible, it would make "Jaroš" read as "Jaro". */
function decodeSample(bytes, codePage) {
  return iconv
    .decode(bytes, codePage)
    .replace(UNDEFINED_CHARACTER_PATTERN, REPLACEMENT_CHARACTER);
}

/** Returns the default, then the likeliest. Those that lack a character of `words` come last. */
function sortCodePages(words) {
  const bytes = Buffer.concat(
    words.flatMap((word) => [word, Buffer.from(" ")]),
  );
  const rankedCodePages = chardet
    .detectAll(bytes, {
      includeEncodings: CODE_PAGES,
      ignoreThreshold: true,
      compatNames: false,
    })
    .map(({ encoding }) => encoding);

  return sortBy(
    union([DEFAULT_CODE_PAGE], compact(rankedCodePages), CODE_PAGES),
    (codePage) => decodeSample(bytes, codePage).includes(REPLACEMENT_CHARACTER),
  );
}

/** Keeps the first of the code pages that spell `words` alike. */
function listDistinctOptions(words, codePages) {
  const options = codePages.map((codePage) => {
    const spellings = words.map((word) =>
      cleanCell(decodeSample(word, codePage).slice(0, MAX_SAMPLE_WORD_LENGTH)),
    );
    return { codePage, sampleText: spellings.join(", ") };
  });
  return uniqBy(options, "sampleText");
}

function countNonAsciiBytes(word) {
  return word.filter((byte) => byte > LAST_ASCII_BYTE).length;
}

/** "Díaz" is the same in cp1250 and cp1252, so the sample also needs the file's "Wałęsa". */
function selectSampleWords(words, codePages) {
  const countOptions = (sample) =>
    listDistinctOptions(sample, codePages).length;

  // A wrong code page is most visible in the words with the most non-ASCII bytes.
  const sortedWords = orderBy(words, countNonAsciiBytes, "desc");
  const sampleWords = sortedWords.slice(0, MIN_SAMPLE_WORD_COUNT);
  for (const word of sortedWords) {
    if (countOptions([...sampleWords, word]) > countOptions(sampleWords)) {
      sampleWords.push(word);
    }
  }
  return sampleWords;
}

/**
 * Returns one option for each distinct reading of a CSV file that is not Unicode.
 * @returns {{ codePage: string, sampleText: string }[]} Empty when the file has only ASCII.
 */
export function listCodePageOptions(bytes, delimiter) {
  const words = listNonAsciiWords(bytes, delimiter);
  if (words.length === 0) {
    return [];
  }

  const codePages = sortCodePages(words);
  return listDistinctOptions(selectSampleWords(words, codePages), codePages);
}
