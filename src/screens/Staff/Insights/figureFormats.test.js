import "@locales/i18n";
import { describeChange, formatReplyTime } from "./figureFormats";

test.each([
  ["percent", 100, 118, "Up 18%"],
  ["percent", 100, 0, "Down 100%"],
  ["percent", 0, 50, "Nothing to compare"],
  ["points", 68, 74, "Up 6 points"],
  ["points", null, 74, "Nothing to compare"],
  ["points", 74, 74, "No change"],
  ["replyTime", 360, 240, "2 min faster"],
])(
  "describes the %s change from %s to %s as %s",
  (unit, previous, current, expected) => {
    expect(describeChange(unit, current, previous).text).toBe(expected);
  },
);

test.each([
  [40, "40 s"],
  [5400, "90 min"],
  [10_800, "3 h"],
])("formats a reply time of %i seconds as %s", (secondCount, expected) => {
  expect(formatReplyTime(secondCount)).toBe(expected);
});
