import { expect, test } from "vitest";
import { createHostel, createStaff } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { createTip, postTip } from "../factories/tips.js";
import { connectSocket, listReceivedEvents } from "../support/sockets.js";
import { server } from "../support/testServer.js";

const WRITES = Object.entries({
  create: (user, tip) => postTip(user, { hostelId: tip.hostelId }),
  update: (user, tip) => user.patch(`/tips/${tip.id}`, { title: "Changed" }),
  delete: (user, tip) => user.delete(`/tips/${tip.id}`),
});

test("a guest reads only their hostel's tips", async () => {
  const hostel = await createHostel(server);
  await createTip(hostel, { title: "Night market" });
  await createTip(await createHostel(server), { title: "Another city" });
  const guest = await createGuest(hostel);

  const { body } = await guest.get("/tips", { hostelId: hostel.id });

  expect(body.items.map((tip) => tip.title)).toEqual(["Night market"]);
});

test("another hostel's guest cannot read tips", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(await createHostel(server));

  const response = await guest.get("/tips", { hostelId: hostel.id });

  expect(response.status).toBe(403);
});

test("a guest cannot read tips after the day after departure", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  await server.advanceTime({ days: 5 });

  const response = await guest.get("/tips", { hostelId: hostel.id });

  expect(response.body.code).toBe("STAY_NOT_ACTIVE");
});

test.each(WRITES)("staff cannot %s a tip", async (name, sendWrite) => {
  const hostel = await createHostel(server);

  const response = await sendWrite(
    await createStaff(hostel),
    await createTip(hostel),
  );

  expect(response.body.code).toBe("MANAGER_ROLE_REQUIRED");
});

test.each(WRITES)(
  "another hostel's manager cannot %s a tip",
  async (name, sendWrite) => {
    const tip = await createTip(await createHostel(server));
    const { manager } = await createHostel(server);

    const response = await sendWrite(manager, tip);

    expect(response.status).toBe(403);
  },
);

test.each(WRITES)(
  "%s tells guests to refetch the tips",
  async (name, sendWrite) => {
    const hostel = await createHostel(server);
    const tip = await createTip(hostel);
    const socket = await connectSocket(server, await createGuest(hostel));

    await sendWrite(hostel.manager, tip);

    expect(
      await listReceivedEvents(server, socket, "cache:invalidate"),
    ).toContainEqual({ tags: ["tips"] });
  },
);
