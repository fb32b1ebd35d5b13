import { groupOptions, searchOptions, sortOptions } from "./searchOptions";

const OPTIONS = [
  { value: "CI", label: "Côte d'Ivoire" },
  { value: "PF", label: "French Polynesia" },
  { value: "PE", label: "Perú" },
  { value: "PL", label: "Poland" },
  { value: "SG", label: "Singapore" },
  { value: "UA", label: "Ukraine" },
  { value: "GB", label: "United Kingdom", keywords: ["UK", "Great Britain"] },
];

const listRowNames = (rows) => rows.map((row) => row.heading ?? row.label);

test.each([
  ["lists a matching first word before a later one", "po", ["PL", "PF"]],
  ["lists a whole keyword before the start of a label", "uk", ["GB", "UA"]],
  ["ignores case and accents", "PERU", ["PE"]],
  ["matches a typographic apostrophe", "cote d’iv", ["CI"]],
  ["matches keywords", "brit", ["GB"]],
])("the search %s", (title, searchText, expected) => {
  const values = searchOptions(OPTIONS, searchText).map(({ value }) => value);

  expect(values).toEqual(expected);
});

test("sorts without case and accents", () => {
  const options = ["US-Dollar", "Österreich", "Uruguay", "Oman"].map(
    (label) => ({ label }),
  );

  expect(listRowNames(sortOptions(options))).toEqual([
    "Oman",
    "Österreich",
    "Uruguay",
    "US-Dollar",
  ]);
});

test.each([
  [
    "a repeated suggestion once",
    ["PL", "PL"],
    ["Suggested", "Poland", "P", "Poland"],
  ],
  ["no suggestion for an unknown value", [null, "UN"], ["P", "Poland"]],
])("the groups hold %s", (title, suggestedValues, expected) => {
  const rows = groupOptions([{ value: "PL", label: "Poland" }], {
    suggestedValues,
    suggestedHeading: "Suggested",
  });

  expect(listRowNames(rows)).toEqual(expected);
});
