import { expect, test } from "vitest";
import {
  containsBookingSurname,
  matchesBookingSurname,
} from "../../src/personNames.js";

test.each([
  ["díaz", "DIAZ"],
  ["o’brien", "OBrien"],
  ["Sørensen", "Sorensen"],
  ["walesa", "Wałęsa"],
  ["gross", "Groß"],
  ["yildiz", "Yıldız"],
  ["dang", "Đặng"],
  ["garcia lopez", "García-López"],
  ["иванов", "Иванов"],
  ["김", "김"],
])("%s matches the surname %s", (input, surname) => {
  expect(matchesBookingSurname({ surname }, input)).toBe(true);
});

test.each([
  ["王", "李"],
  ["-", "."],
  ["Lope", "Lopez"],
  ["Cruz", "de la Cruz"],
])("%s does not match the surname %s", (input, surname) => {
  expect(matchesBookingSurname({ surname }, input)).toBe(false);
});

test.each([
  ["de la cruz", true],
  ["cruz", true],
  ["ana", false],
])(
  "%s against the single name column Ana de la Cruz is %s",
  (input, expected) => {
    expect(
      matchesBookingSurname(
        { surname: "Ana de la Cruz", fullName: "Ana de la Cruz" },
        input,
      ),
    ).toBe(expected);
  },
);

test.each([
  ["Ana López García", true],
  ["LOPEZ, Ana", true],
  ["Ana Lopezova", false],
])(
  "the full name %s containing the surname Lopez is %s",
  (fullName, expected) => {
    expect(containsBookingSurname({ surname: "Lopez" }, fullName)).toBe(
      expected,
    );
  },
);
