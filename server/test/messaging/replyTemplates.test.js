import { expect } from "vitest";
import { createHostel } from "../factories/hostels.js";
import { createReplyTemplate } from "../factories/requests.js";
import { server } from "../support/testServer.js";
import { test } from "./chatFixtures.js";

test("the team shares its reply templates until one is deleted", async ({
  hostel,
  mia,
}) => {
  await createReplyTemplate(hostel, "On my way");
  const { id } = await createReplyTemplate(hostel, "Outdated");

  await mia.delete(`/reply-templates/${id}`);

  const response = await mia.get("/reply-templates", { hostelId: hostel.id });
  expect(response.body.items).toMatchObject([{ text: "On my way" }]);
});

test("another hostel's manager cannot delete a reply template", async ({
  hostel,
}) => {
  const { id } = await createReplyTemplate(hostel, "On my way");
  const { manager } = await createHostel(server);

  const response = await manager.delete(`/reply-templates/${id}`);

  expect(response.status).toBe(403);
});
