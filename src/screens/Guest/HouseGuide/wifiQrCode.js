const escapeValue = (text) => text.replace(/[\\;,:"]/g, "\\$&");

/** Returns the text of the QR code from which a phone's camera joins the network. */
export function createWifiQrCode({ wifiName, wifiPassword }) {
  const ssid = escapeValue(wifiName);
  return wifiPassword
    ? `WIFI:T:WPA;S:${ssid};P:${escapeValue(wifiPassword)};;`
    : `WIFI:T:nopass;S:${ssid};;`;
}
