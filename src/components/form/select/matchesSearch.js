import deburr from "lodash/deburr";

const foldText = (text) => deburr(text).toLowerCase().trim();
const separateWords = (text) => ` ${foldText(text).replace(/[(/_-]/g, " ")}`;

/** Matches from the start of a word, so "po" finds Poland and not Singapore. */
export function matchesSearch(searchText, keywords) {
  return separateWords(keywords).includes(separateWords(searchText));
}
