import { expect } from "vitest";
import { createCommunityGuest } from "../factories/messages.js";
import { createGuest } from "../factories/stays.js";
import { getResponseBody } from "../factories/users.js";
import { server } from "../support/testServer.js";
import { test } from "./chatFixtures.js";

const getCommunity = ({ id, manager }) =>
  getResponseBody(manager.get("/community", { hostelId: id }));

test("a guest who has not accepted the rules is counted but not named", async ({
  hostel,
}) => {
  await createCommunityGuest(hostel, { displayName: "Tom Becker" });
  await createGuest(hostel, { displayName: "Yuna Seo" });

  expect(await getCommunity(hostel)).toEqual({
    guestCount: 2,
    sampleNames: ["Tom Becker"],
  });
});

test("names at most three guests", async ({ hostel }) => {
  for (const displayName of ["Ana", "Jonas", "Tom", "Yuna"]) {
    await createCommunityGuest(hostel, { displayName });
  }

  expect((await getCommunity(hostel)).sampleNames).toHaveLength(3);
});

test("leaves out a guest whose access has ended", async ({ hostel, ana }) => {
  await server.setTime(ana.stay.accessEndsAt);

  expect(await getCommunity(hostel)).toEqual({
    guestCount: 0,
    sampleNames: [],
  });
});
