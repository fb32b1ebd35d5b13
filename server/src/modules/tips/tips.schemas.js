import { z } from "zod";
import { tipCategory } from "../../db/schema/tips.js";
import {
  Id,
  Instant,
  Latitude,
  Longitude,
  optionalText,
  requiredText,
} from "../../http/schemas.js";
import { ImageUrl } from "../images/images.schemas.js";

const TipCategory = z.enum(tipCategory.enumValues);

const EditableFields = z.object({
  category: TipCategory,
  title: requiredText(80),
  body: requiredText(1000),
  openingNotes: optionalText(200),
  imageUrl: ImageUrl.nullish(),
  lat: Latitude.nullish(),
  lng: Longitude.nullish(),
});

export const TipInput = EditableFields.extend({
  id: Id.optional(),
  hostelId: Id,
});

export const TipChanges = EditableFields.partial();

export const Tip = z
  .object({
    id: Id,
    hostelId: Id,
    category: TipCategory,
    title: z.string(),
    body: z.string(),
    openingNotes: z.string().nullable(),
    imageUrl: ImageUrl.nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    createdAt: Instant,
  })
  .meta({ id: "Tip" });
