import deburr from "lodash/deburr";
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

const foldText = (text) => deburr(text).toLowerCase().trim();
const separateWords = (text) =>
  ` ${foldText(text).replace(/[\s(/_'’-]+/g, " ")}`;

export function sortOptions(options) {
  return sortBy(options, ({ label }) => foldText(label));
}

/** Returns the suggested options and then all the sorted `options` by initial, each group after its `{ heading }`. */
export function groupOptions(options, { suggestedValues, suggestedHeading }) {
  const suggestedOptions = uniq(suggestedValues).flatMap((suggestedValue) =>
    options.filter(({ value }) => value === suggestedValue),
  );
  const optionsByHeading = {
    [suggestedHeading]: suggestedOptions,
    ...groupBy(options, ({ label }) => foldText(label)[0].toUpperCase()),
  };

  return Object.entries(optionsByHeading)
    .filter(([, group]) => group.length > 0)
    .flatMap(([heading, group]) => [{ heading }, ...group]);
}

/**
 * Matches from the start of a word, so "po" finds Poland and then French Polynesia, but not Singapore.
 * A whole label or keyword ranks first, so "uk" finds the United Kingdom and then Ukraine.
 */
export function searchOptions(options, searchText) {
  const searchWords = separateWords(searchText);
  const listTerms = ({ label, keywords = [] }) =>
    [label, ...keywords].map(separateWords);
  const matches = options.filter((option) =>
    listTerms(option).some((term) => term.includes(searchWords)),
  );

  return sortBy(matches, [
    (option) => !listTerms(option).includes(searchWords),
    ({ label }) => !separateWords(label).startsWith(searchWords),
  ]);
}
