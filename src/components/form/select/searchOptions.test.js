import { searchOptions } from "./searchOptions";

const OPTIONS = [
  { value: "PF", label: "French Polynesia" },
  { value: "PE", label: "Perú" },
  { value: "PL", label: "Poland" },
  { value: "SG", label: "Singapore" },
  { value: "US", label: "United States", keywords: "United States USA" },
];

test.each([
  ["lists a matching first word before a later one", "po", ["PL", "PF"]],
  ["ignores case and accents", "PERU", ["PE"]],
  ["matches keywords", "usa", ["US"]],
  ["keeps every option for empty text", "", ["PF", "PE", "PL", "SG", "US"]],
])("%s", (title, searchText, expected) => {
  const values = searchOptions(OPTIONS, searchText).map(({ value }) => value);

  expect(values).toEqual(expected);
});
