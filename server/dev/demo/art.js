import path from "node:path";
import sharp from "sharp";
import { uploadImage } from "../../test/factories/images.js";

/** Uploads art/<name>.svg as a manager's photo and returns its `imageUrl`. */
export async function uploadArt(hostel, name) {
  const jpeg = await sharp(path.join(import.meta.dirname, "art", `${name}.svg`))
    .jpeg({ quality: 95 })
    .toBuffer();
  return uploadImage(hostel, jpeg);
}
