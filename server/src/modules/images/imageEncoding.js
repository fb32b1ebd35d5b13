import { FieldError } from "../../http/errors.js";

export const MAX_IMAGE_MEGABYTES = 10;

const MAX_MEGAPIXELS = 60;
const ALLOWED_FORMATS = ["jpeg", "png", "webp"];
const FULL_EDGE_PIXELS = 1600;
const LIST_EDGE_PIXELS = 800;

// Loaded on first use, because it would add 17 MB to the memory peak that follows start-up.
const importSharp = async () => (await import("sharp")).default;

// sharp writes no metadata unless asked to, which removes EXIF and its GPS position.
async function encodeJpeg(bytes, maxEdgePixels) {
  const sharp = await importSharp();
  return sharp(bytes, { failOn: "truncated" })
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer();
}

function throwUnreadableImageError() {
  throw new FieldError(
    "file",
    "IMAGE_UNREADABLE",
    `file is not a complete image of format ${ALLOWED_FORMATS.join(", ")}`,
  );
}

/** Validates uploaded `bytes` and returns both stored sizes. It is slow, so call it before the transaction. */
export async function encodeImage(bytes) {
  const sharp = await importSharp();
  const { format, width, height } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwUnreadableImageError);
  if (!ALLOWED_FORMATS.includes(format)) {
    throwUnreadableImageError();
  }
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new FieldError(
      "file",
      "IMAGE_TOO_LARGE",
      `file has ${width}x${height} pixels`,
      { maxMegapixels: MAX_MEGAPIXELS },
    );
  }

  const [fullJpeg, listJpeg] = await Promise.all([
    encodeJpeg(bytes, FULL_EDGE_PIXELS),
    encodeJpeg(bytes, LIST_EDGE_PIXELS),
  ]).catch(throwUnreadableImageError);
  return { fullJpeg, listJpeg };
}
