import deburr from "lodash/deburr";
import partition from "lodash/partition";

const foldText = (text) => deburr(text).toLowerCase().trim();
const separateWords = (text) => ` ${foldText(text).replace(/[(/_-]/g, " ")}`;

/** Matches from the start of a word, so "po" finds Poland and then French Polynesia, but not Singapore. */
export function searchOptions(options, searchText) {
  const searchWords = separateWords(searchText);
  const matches = options.filter(({ label, keywords = label }) =>
    separateWords(keywords).includes(searchWords),
  );

  return partition(matches, ({ label }) =>
    separateWords(label).startsWith(searchWords),
  ).flat();
}
