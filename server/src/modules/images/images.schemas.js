import { z } from "zod";

/** A path relative to the API. Append `?size=list` for the small version. */
export const ImageUrl = z
  .string()
  .regex(/^\/images\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const ImageSizeQuery = z.object({
  size: z.enum(["full", "list"]).default("full"),
});

export const UploadedImage = z
  .object({ imageUrl: ImageUrl })
  .meta({ id: "UploadedImage" });
