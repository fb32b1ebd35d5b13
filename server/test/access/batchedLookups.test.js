import { expect, test } from "vitest";
import { findCaller } from "../../src/modules/access/access.service.js";
import { listMessages } from "../../src/modules/threads/messageHistory.service.js";
import { loadThreadAccess } from "../../src/modules/threads/threadAccess.service.js";
import { createHostel } from "../factories/hostels.js";
import { createMessages } from "../factories/messages.js";
import { createGuest } from "../factories/stays.js";
import { createUser, getResponseBody } from "../factories/users.js";
import { server } from "../support/testServer.js";

const findCallers = (tokens) =>
  Promise.all(tokens.map((token) => findCaller(server.context, token)));

test("each token of one batch resolves to its own caller", async () => {
  const ana = await createUser(server, { displayName: "Ana" });
  const tom = await createUser(server, { displayName: "Tom" });

  const callers = await findCallers([
    tom.token,
    "unknown",
    ana.token,
    tom.token,
  ]);

  expect(callers.map((caller) => caller?.user.displayName)).toEqual([
    "Tom",
    undefined,
    "Ana",
    "Tom",
  ]);
});

test("each caller of one batch gets their own access to a thread", async () => {
  const hostel = await createHostel(server);
  const mutedGuest = await createGuest(hostel);
  const otherGuest = await createGuest(hostel);
  await getResponseBody(
    hostel.manager.put(`/hostels/${hostel.id}/mutes/${mutedGuest.id}`),
  );
  const callers = await findCallers([mutedGuest.token, otherGuest.token]);

  const results = await Promise.all(
    callers.map((caller) =>
      loadThreadAccess(server.context, { caller, threadId: hostel.id }),
    ),
  );

  expect(results.map(({ access }) => access.postRestriction)).toEqual([
    "USER_MUTED",
    null,
  ]);
});

test("each call of one batch gets its own page of messages", async () => {
  const hostel = await createHostel(server);
  await createMessages(hostel.manager, hostel.id, ["one", "two", "three"]);
  const [caller] = await findCallers([hostel.manager.token]);
  const queries = [
    { limit: 2 },
    { limit: 2, cursor: 1 },
    { limit: 1, cursor: 3 },
  ];

  const pages = await Promise.all(
    queries.map((query) =>
      listMessages(server.context, { caller, threadId: hostel.id, ...query }),
    ),
  );

  expect(pages.map(({ items }) => items.map(({ text }) => text))).toEqual([
    ["three", "two"],
    [],
    ["two"],
  ]);
});
