import { expect, test } from "vitest";
import { deals } from "../../src/db/schema/deals.js";
import { orders } from "../../src/db/schema/orders.js";
import {
  createDeal,
  createOffer,
  postDeal,
  postOrder,
} from "../factories/extras.js";
import { createHostel } from "../factories/hostels.js";
import { createOfferScenario } from "../orders/scenario.js";
import { sendConcurrently } from "../support/concurrentWrite.js";
import { server } from "../support/testServer.js";

test("two concurrent orders cannot share a single-use deal", async () => {
  const { hostel, guest, offer } = await createOfferScenario();
  const otherOffer = await createOffer(hostel);
  const { id: dealId } = await createDeal(hostel, { isSingleUse: true });

  const [, secondResponse] = await sendConcurrently(server, {
    tables: [orders],
    requests: [
      postOrder(guest, offer, { dealId }),
      postOrder(guest, otherOffer, { dealId }),
    ],
  });

  expect(secondResponse.body.code).toBe("DEAL_ALREADY_USED");
});

test("two concurrent deals cannot share a code", async () => {
  const hostel = await createHostel(server);

  const [, secondResponse] = await sendConcurrently(server, {
    tables: [deals],
    requests: [
      postDeal(hostel, { code: "SUMMER" }),
      postDeal(hostel, { code: "SUMMER" }),
    ],
  });

  expect(secondResponse.body.code).toBe("DEAL_CODE_TAKEN");
});

test("two concurrent changes cannot leave a 100% deal without its limits", async () => {
  const { hostel, offer } = await createOfferScenario();
  const { id } = await createDeal(hostel, {
    offerId: offer.id,
    maxQuantity: 1,
    isSingleUse: true,
  });

  const [, secondResponse] = await sendConcurrently(server, {
    tables: [deals],
    requests: [
      hostel.manager.patch(`/deals/${id}`, { discountPct: 100 }),
      hostel.manager.patch(`/deals/${id}`, { isSingleUse: false }),
    ],
  });

  expect(secondResponse.body.code).toBe("DEAL_LIMIT_REQUIRED");
});
