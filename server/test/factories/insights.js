import { getResponseBody } from "./users.js";

export function getInsights(hostel, dayCount = 7) {
  return getResponseBody(
    hostel.manager.get("/insights", { hostelId: hostel.id, dayCount }),
  );
}
