import { eq } from "drizzle-orm";
import express from "express";
import { pmsSyncItems } from "../src/db/schema/pms.js";
import { scheduleDueItems } from "../src/modules/pms/pmsQueue.service.js";
import { signIn } from "../test/factories/users.js";
import { TEST_LOGINS } from "./demo/testLogins.js";

const RECENT_ITEM_COUNT = 8;

const listRecent = (items) => items.slice(-RECENT_ITEM_COUNT).reverse();

/** The dev panel's backend. It opens sessions without a code, so it must listen on loopback only. */
export function createDevPanelApi(environment) {
  const app = express();
  app.use(express.json());

  app.get("/dev-api/state", (request, response) => {
    const { server, pmsAccount } = environment;
    response.json({
      testLogins: Object.values(TEST_LOGINS),
      emails: listRecent(server.smtp.emails),
      pushMessages: listRecent(server.pushMessages),
      isPmsDown: pmsAccount?.isDown,
      pmsEvents: listRecent(pmsAccount?.events ?? []),
    });
  });

  app.post("/dev-api/sessions", async (request, response) => {
    const { id, token } = await signIn(environment.server, request.body.email);
    response.json({ userId: id, token });
  });

  app.post("/dev-api/pms-status", (request, response) => {
    environment.pmsAccount.isDown = request.body.isDown;
    response.json({});
  });

  app.post("/dev-api/pms-retry", async (request, response) => {
    const { context, db } = environment.server;
    await db
      .update(pmsSyncItems)
      .set({ nextAttemptAt: context.clock.now() })
      .where(eq(pmsSyncItems.status, "pending"));
    await scheduleDueItems(context, {});
    response.json({});
  });

  app.post("/dev-api/reset", async (request, response) => {
    await environment.reset();
    response.json({});
  });

  return app;
}
