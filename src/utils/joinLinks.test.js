import { parseJoinLink } from "./joinLinks";

test.each([
  ["topbunk://join/aB3_x-9", { joinToken: "aB3_x-9" }],
  ["topbunk://hostel/hostel-1", { hostelId: "hostel-1" }],
  ["topbunk://join/", null],
  ["topbunk://join/%E0%A4%A", null],
  ["https://example.com/join/abc", null],
])("parses %s as %j", (url, expected) => {
  expect(parseJoinLink(url)).toEqual(expected);
});
