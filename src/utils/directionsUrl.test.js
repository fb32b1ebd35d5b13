import { Platform } from "react-native";
import { getDirectionsUrl } from "./directionsUrl";

const DESTINATION = {
  lat: -34.9065,
  lng: -56.19976,
  title: "Café & Ñandú (bar)",
};

afterEach(() => jest.restoreAllMocks());

test("iOS gets an Apple Maps link with the encoded title", () => {
  jest.replaceProperty(Platform, "OS", "ios");

  expect(getDirectionsUrl(DESTINATION)).toBe(
    "https://maps.apple.com/?daddr=-34.906500,-56.199760&q=Caf%C3%A9%20%26%20%C3%91and%C3%BA%20%28bar%29",
  );
});

test("Android gets a geo URI with the encoded title", () => {
  jest.replaceProperty(Platform, "OS", "android");

  expect(getDirectionsUrl(DESTINATION)).toBe(
    "geo:-34.906500,-56.199760?q=-34.906500,-56.199760(Caf%C3%A9%20%26%20%C3%91and%C3%BA%20%28bar%29)",
  );
});

test("a coordinate near zero has no exponent", () => {
  expect(
    getDirectionsUrl({ lat: 51.4779, lng: 1e-7, title: "Greenwich" }),
  ).toContain("51.477900,0.000000");
});
