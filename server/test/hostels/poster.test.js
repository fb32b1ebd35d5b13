import { randomUUID } from "node:crypto";
import QRCode from "qrcode";
import { expect, test } from "vitest";
import { createHostel } from "../factories/hostels.js";
import { createApiClient } from "../factories/users.js";
import { server } from "../support/testServer.js";

const getPoster = (hostelId, query) =>
  createApiClient(server).get(`/hostels/${hostelId}/poster`, query);

test("the poster's QR code holds the hostel's link", async () => {
  const hostel = await createHostel(server);

  const { text } = await getPoster(hostel.id);

  expect(text).toContain(
    await QRCode.toString(`topbunk://hostel/${hostel.id}`, {
      type: "svg",
      errorCorrectionLevel: "Q",
    }),
  );
});

test("the poster shows the hostel's name as text", async () => {
  const hostel = await createHostel(server, { name: "海辺 & <b>Bike</b>" });

  const { text } = await getPoster(hostel.id);

  expect(text).toContain("海辺 &amp; &lt;b&gt;Bike&lt;/b&gt;");
  expect(text).not.toContain("<b>");
});

test("the poster is in the requested language", async () => {
  const hostel = await createHostel(server);

  expect((await getPoster(hostel.id, { locale: "de" })).text).toContain(
    "Scanne diesen Code",
  );
});

test("an unknown hostel has no poster", async () => {
  expect((await getPoster(randomUUID())).status).toBe(404);
});
