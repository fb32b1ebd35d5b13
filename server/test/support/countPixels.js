import sharp from "sharp";

const BYTES_PER_PIXEL = 3;

/** Returns how many pixels of `image` have `hexColor`, such as "bbdef0". */
export async function countPixels(image, hexColor) {
  const pixels = await sharp(image).removeAlpha().raw().toBuffer();

  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    if (pixels.toString("hex", offset, offset + BYTES_PER_PIXEL) === hexColor) {
      pixelCount += 1;
    }
  }
  return pixelCount;
}
