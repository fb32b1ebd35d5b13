import { listUrls, splitAtUrls } from "./textLinks";

test.each([
  ["See https://example.com/a?b=1#c now", ["https://example.com/a?b=1#c"]],
  ["Is it http://example.com?!", ["http://example.com"]],
  ["The map (https://example.com/map).", ["https://example.com/map"]],
  ["https://example.com/Mate_(drink)", ["https://example.com/Mate_(drink)"]],
  ["“https://example.com/café”", ["https://example.com/café"]],
  ["https://example.com/\u202egpj.exe", ["https://example.com/"]],
  [
    "https://a.example\nhttps://b.example",
    ["https://a.example", "https://b.example"],
  ],
  ["https://a.example https://a.example", ["https://a.example"]],
  ["Https://example.com/Menu", ["Https://example.com/Menu"]],
])("lists the URLs of %j", (text, expectedUrls) => {
  expect(listUrls(text)).toEqual(expectedUrls);
});

test.each([
  "javascript:alert(1)",
  "topbunk://join/abc",
  "tel:+59829150000",
  "file:///photo.jpg",
  "Meet at 7.See you",
  "It starts with https://",
])("%j has no URL", (text) => {
  expect(listUrls(text)).toEqual([]);
});

test("markup around a URL stays text", () => {
  expect(splitAtUrls('<a href="https://example.com">Free</a>')).toEqual([
    { text: '<a href="', isUrl: false },
    { text: "https://example.com", isUrl: true },
    { text: '">Free</a>', isUrl: false },
  ]);
});
