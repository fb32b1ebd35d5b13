import { parsePastedPosition } from "./pastedPosition";

test.each([
  " 38.7107, -9.1396\n",
  "(38,7107, −9,1396)",
  "38.7107° N, 9.1396° W",
  "9.1396° W, 38.7107° N",
  `38°42'38.5"N 9°08'22.6"W`,
  "https://www.google.com/maps/place/Bar/@38.72,-9.15,17z/data=!3d38.1!4d-9.9!8m2!3d38.7107!4d-9.1396",
  "https://www.google.com/maps/search/?api=1&query=38.7107%2C-9.1396",
  "https://maps.apple.com/?sll=38.72,-9.15&ll=38.7107,-9.1396&q=Bar",
  "Bar https://maps.apple.com/place?coordinate=38.7107,-9.1396&name=Bar",
  "https://www.openstreetmap.org/?mlat=38.7107&mlon=-9.1396#map=17/38.72/-9.15",
  "geo:38.7107,-9.1396?z=17",
])("reads %j", (text) => {
  expect(parsePastedPosition(text, "en")).toEqual({
    lat: expect.closeTo(38.7107, 4),
    lng: expect.closeTo(-9.1396, 4),
  });
});

test.each([
  ["es", -56.2],
  ["de", 56.2],
])("in %s, 56,2° O is %d", (language, lng) => {
  expect(parsePastedPosition("34,9° S, 56,2° O", language)).toEqual({
    lat: -34.9,
    lng,
  });
});

test.each([
  ["a short link", "https://maps.app.goo.gl/x7Kq2"],
  ["a link to a view", "https://www.google.com/maps/@38.72,-9.15,14z"],
  [
    "a link with an unknown order of coordinates",
    "https://maps.example.com/?ll=28.9784,41.0082",
  ],
  ["an address", "Rua Augusta 24, 1100-053 Lisboa"],
  ["one number with a decimal comma", "38,71"],
  ["a latitude above 90", "139.69, 35.68"],
])("returns null for %s", (title, text) => {
  expect(parsePastedPosition(text, "en")).toBeNull();
});
