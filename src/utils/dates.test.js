import "@locales/i18n";
import {
  formatStayDate,
  formatTimeAgo,
  getLocalDate,
  parseTypedDate,
} from "./dates";
import moment from "./moment";

test("the bundled time zone data covers the next two years", () => {
  const year = new Date().getFullYear() + 2;

  const offsetsMinutes = ["01", "07"].map((month) =>
    moment.tz(`${year}-${month}-15`, "Europe/Madrid").utcOffset(),
  );

  expect(offsetsMinutes).toEqual([60, 120]);
});

test.each([
  ["Pacific/Honolulu", "2027-03-10"],
  ["Pacific/Auckland", "2027-03-11"],
])("2027-03-11T01:00Z in %s is %s", (timezone, expected) => {
  expect(getLocalDate(timezone, "2027-03-11T01:00:00Z")).toBe(expected);
});

test("formats a stay date with its weekday", () => {
  expect(formatStayDate("2027-01-14")).toBe("Thu 14 Jan");
});

test.each([
  ["03 / 05 / 1999", "1999-05-03"],
  ["30 / 02 / 1999", null],
  ["03 / 05 / 99", null],
])("parses the typed date %s as %s", (text, expected) => {
  expect(parseTypedDate(text)).toBe(expected);
});

test.each([
  ["2030-03-14T11:59:30Z", "Just now"],
  ["2030-03-14T11:48:00Z", "12 min ago"],
  ["2030-03-13T11:00:00Z", "1 day ago"],
])("at noon on 2030-03-14, %s is %s", (instant, expected) => {
  expect(formatTimeAgo(instant, Date.parse("2030-03-14T12:00:00Z"))).toBe(
    expected,
  );
});
