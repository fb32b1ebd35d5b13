import { createWifiQrCode } from "./wifiQrCode";

test("escapes the format's delimiters", () => {
  expect(
    createWifiQrCode({ wifiName: "Bar;Roof", wifiPassword: "a:b\\c" }),
  ).toBe("WIFI:T:WPA;S:Bar\\;Roof;P:a\\:b\\\\c;;");
});

test("marks a network without a password as open", () => {
  expect(createWifiQrCode({ wifiName: "Guests", wifiPassword: null })).toBe(
    "WIFI:T:nopass;S:Guests;;",
  );
});
