import { randomUUID } from "node:crypto";
import express from "express";
import { Webhook } from "standardwebhooks";
import { startLoopbackServer } from "../../dev/loopbackServer.js";
import { systemClock } from "../../src/adapters/clock.js";
import { postSignedJson } from "../../src/adapters/signedRequest.js";

/**
 * Starts the PMS side of the webhook contract. Each hostel connects to its own account:
 * `events` holds what it accepted, `attempts` every webhook-id it saw, and `isDown` makes it answer 503.
 * It awaits the account's `beforeResponse()`, when set, after it has stored an event.
 */
export async function startFakePms(clock = systemClock) {
  const accountsByHostelId = new Map();

  const app = express();
  app.post(
    "/:hostelId",
    express.raw({ type: "application/json" }),
    async (request, response) => {
      const account = accountsByHostelId.get(request.params.hostelId);
      const webhookId = request.headers["webhook-id"];
      account.attempts.push(webhookId);
      if (account.isDown) {
        response.sendStatus(503);
        return;
      }

      try {
        account.events.push({
          webhookId,
          ...new Webhook(account.secret).verify(request.body, request.headers),
        });
        await account.beforeResponse?.();
        response.sendStatus(204);
      } catch {
        response.sendStatus(401);
      }
    },
  );
  const { url, stop } = await startLoopbackServer(app);

  /** Assign the account's `secret` after connecting the hostel to its `url`. */
  function createAccount({ hostelId, apiUrl }) {
    const account = {
      url: `${url}/${hostelId}`,
      secret: null,
      isDown: false,
      events: [],
      attempts: [],
      sendBookings: (bookings, timestamp = clock.now()) =>
        postSignedJson({
          url: `${apiUrl}/webhooks/pms/${hostelId}`,
          secret: account.secret,
          webhookId: randomUUID(),
          body: { type: "bookings.updated", timestamp, data: { bookings } },
        }),
    };
    accountsByHostelId.set(hostelId, account);
    return account;
  }

  return { createAccount, stop };
}
