import { and, eq, isNull } from "drizzle-orm";
import { images } from "../../db/schema/images.js";
import { FieldError, NotFoundError } from "../../http/errors.js";
import { assertManagerAccess } from "../access/access.rules.js";
import { encodeImage } from "./imageEncoding.js";

const IMAGE_PATH_PREFIX = "/images/";
const JPEG_COLUMNS = { full: images.fullJpeg, list: images.listJpeg };
const UPLOADS_PER_USER = {
  name: "uploadsPerUser",
  maxCount: 120,
  windowSeconds: 3600,
};

/** Applies the upload rate limit and returns the `encodedImage` that insertImage takes. */
export async function encodeUploadedImage({ rateLimiter }, { userId, bytes }) {
  await rateLimiter.consume(UPLOADS_PER_USER, userId);
  return encodeImage(bytes);
}

/** Returns the image's id. An image with a `stayId` is private to that stay. */
export async function insertImage(
  { clock },
  tx,
  { hostelId, stayId, encodedImage },
) {
  const [{ id }] = await tx
    .insert(images)
    .values({ hostelId, stayId, ...encodedImage, createdAt: clock.now() })
    .returning({ id: images.id });
  return id;
}

export async function uploadContentImage(context, { caller, hostelId, bytes }) {
  assertManagerAccess(caller, hostelId);

  const encodedImage = await encodeUploadedImage(context, {
    userId: caller.userId,
    bytes,
  });
  const imageId = await insertImage(context, context.db, {
    hostelId,
    encodedImage,
  });
  return { imageUrl: `${IMAGE_PATH_PREFIX}${imageId}` };
}

/** Without `stayId`, only a content image is found. The caller checks access to the stay. */
export async function getImageJpeg(db, { imageId, size, stayId }) {
  const [image] = await db
    .select({ jpeg: JPEG_COLUMNS[size] })
    .from(images)
    .where(
      and(
        eq(images.id, imageId),
        stayId ? eq(images.stayId, stayId) : isNull(images.stayId),
      ),
    );
  if (!image) {
    throw new NotFoundError(
      "IMAGE_NOT_FOUND",
      `imageId=${imageId} does not exist`,
    );
  }
  return image.jpeg;
}

/** Throws an error on `field` unless `imageUrl` is empty or names a content image of the hostel. */
export async function assertContentImageExists(
  db,
  { hostelId, imageUrl, field = "imageUrl" },
) {
  if (!imageUrl) {
    return;
  }

  const imageId = imageUrl.slice(IMAGE_PATH_PREFIX.length);
  const imageCount = await db.$count(
    images,
    and(
      eq(images.id, imageId),
      eq(images.hostelId, hostelId),
      isNull(images.stayId),
    ),
  );
  if (imageCount === 0) {
    throw new FieldError(
      field,
      "IMAGE_NOT_FOUND",
      `${field}=${imageUrl} is not an image of hostelId=${hostelId}`,
    );
  }
}
