import sharp from "sharp";
import { getResponseBody } from "./users.js";

export function createJpeg({ width = 120, height = 80 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } })
    .jpeg()
    .toBuffer();
}

export function postImage(user, { hostelId, bytes }) {
  return user
    .post("/images")
    .field("hostelId", hostelId)
    .attach("file", bytes, "photo.jpg");
}

/** Uploads `bytes` as the hostel's manager and returns the `imageUrl`. */
export async function uploadImage(hostel, bytes) {
  const { imageUrl } = await getResponseBody(
    postImage(hostel.manager, { hostelId: hostel.id, bytes }),
  );
  return imageUrl;
}
