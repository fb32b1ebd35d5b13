import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { hostels } from "../../src/db/schema/hostels.js";
import { fetchOrder, postOrder } from "../factories/extras.js";
import { createBooking } from "../factories/stays.js";
import { sendDuringWrite } from "../support/concurrentWrite.js";
import { server } from "../support/testServer.js";
import {
  createOfferScenario,
  createPaymentScenario,
  gateway,
} from "./scenario.js";

test("a first order during a currency change gets the new currency", async () => {
  const { hostel, guest, offer } = await createOfferScenario();
  const isHostel = eq(hostels.id, hostel.id);

  const response = await sendDuringWrite(server, {
    async write(tx) {
      await tx.select().from(hostels).where(isHostel).for("update");
      await tx.update(hostels).set({ currency: "EUR" }).where(isHostel);
    },
    request: postOrder(guest, offer),
  });

  expect(response.body.currency).toBe("EUR");
});

test("a payment is refunded when the booking has moved away from the service date", async () => {
  const { hostel, guest, order, payment } = await createPaymentScenario();
  const { reference } = guest.stay.booking;
  await createBooking(hostel, {
    reference,
    arrival: "2030-03-20",
    departure: "2030-03-22",
  });

  await gateway.sendEvent("payment.succeeded", payment);

  expect(await fetchOrder(guest, order)).toMatchObject({
    status: "failed",
    latestPayment: { status: "refund_pending" },
  });
});
