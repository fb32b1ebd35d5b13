import { expect, test } from "vitest";
import {
  detectDateOrder,
  parseDate,
} from "../../src/modules/bookingImport/dates.rules.js";
import { parseStatus } from "../../src/modules/bookingImport/status.rules.js";

test.each([
  "2030-03-04",
  "2030/3/4",
  "20300304",
  "2030年3月4日",
  "2030-03-04T23:30:00-03:00",
  "2030-03-04 2:00 PM",
  "4 March 2030",
  "March 4th, 2030",
  "04-MAR-30",
  "Monday, 4 March 2030",
  "4 de marzo de 2030",
  "4. März 2030",
  "47546",
])("%s is 4 March 2030 in both orders", (text) => {
  expect(parseDate(text)).toEqual({ dmy: "2030-03-04", mdy: "2030-03-04" });
});

test.each(["14/03/2030", "14.03.2030", "14-3-30", "14/03/2030 14:00"])(
  "%s is valid only day first",
  (text) => {
    expect(parseDate(text)).toEqual({ dmy: "2030-03-14", mdy: null });
  },
);

test.each(["", "soon", "31/02/2030", "14 March", "14/03/203", "2030-14-03"])(
  '"%s" is no date',
  (text) => {
    expect(parseDate(text)).toEqual({ dmy: null, mdy: null });
  },
);

test("a French Tuesday is not read as March", () => {
  expect(parseDate("mar. 14 mai 2030").dmy).toBe("2030-05-14");
});

test.each([
  [["03/04/2030", "14/03/2030"], "dmy"],
  [["03/04/2030", "03/14/2030"], "mdy"],
  [["14/03/2030", "03/14/2030"], null],
  [["03/04/2030", "2030-03-14"], null],
])("the dates %j prove the order %s", (texts, expectedOrder) => {
  expect(detectDateOrder(texts.map(parseDate))).toBe(expectedOrder);
});

test.each([
  ["Confirmed", "confirmed"],
  ["not_confirmed", "confirmed"],
  ["Optional", "confirmed"],
  ["new", "confirmed"],
  ["OK", "confirmed"],
  ["checked_in", "in_house"],
  ["Started", "in_house"],
  ["InHouse", "in_house"],
  ["Processed", "checked_out"],
  ["CheckedOut", "checked_out"],
  ["no_show", "cancelled"],
  ["Canceled", "cancelled"],
  ["cancelled_by_guest", "cancelled"],
  ["Waitlist", null],
])("the status word %s is %s", (word, expectedStatus) => {
  expect(parseStatus(word)).toBe(expectedStatus);
});
