import { getResponseBody } from "./users.js";

/** The default tip is 380 m from the default hostel. */
export function postTip(user, fields) {
  return user.post("/tips", {
    category: "sights",
    title: "Plaza Independencia",
    body: "Palm trees, fountains and the old city gate.",
    openingNotes: "Open all day",
    lat: -34.9065,
    lng: -56.19976,
    ...fields,
  });
}

export function createTip(hostel, fields) {
  return getResponseBody(
    postTip(hostel.manager, { hostelId: hostel.id, ...fields }),
  );
}

export async function listTips(hostel) {
  const { items } = await getResponseBody(
    hostel.manager.get("/tips", { hostelId: hostel.id }),
  );
  return items;
}
