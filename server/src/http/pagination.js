import { and, asc, desc, sql } from "drizzle-orm";
import { z } from "zod";
import { FieldError } from "./errors.js";
import { Id } from "./schemas.js";

export const PageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const HostelPageQuery = PageQuery.extend({ hostelId: Id });

export function createPageSchema(itemSchema) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

const CursorValues = z.array(z.union([z.string(), z.number(), z.boolean()]));

const SORT_DIRECTIONS = {
  asc: { sortColumn: asc, operator: sql`>` },
  desc: { sortColumn: desc, operator: sql`<` },
};

function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString("base64url");
}

function decodeCursor(cursor, valueCount) {
  try {
    return CursorValues.length(valueCount).parse(
      JSON.parse(Buffer.from(cursor, "base64url").toString()),
    );
  } catch {
    throw new FieldError(
      "cursor",
      "INVALID",
      "cursor is not a nextCursor value of this list",
    );
  }
}

/**
 * Runs `query` (a select with its joins) with keyset pagination.
 * @param {object} options
 * @param {object} options.sortBy Maps selected field names to non-null columns, in sort order. Ends with a unique column.
 * @param {"asc" | "desc"} [options.direction]
 * @returns {Promise<{ items: object[], nextCursor: string | null }>}
 */
export async function selectPage(
  query,
  { where, sortBy, direction = "asc", cursor, limit },
) {
  const { sortColumn, operator } = SORT_DIRECTIONS[direction];
  const columns = Object.values(sortBy);
  // Drizzle renders an array as a parenthesized list, which makes this a row comparison.
  const isAfterCursor = cursor
    ? sql`${columns} ${operator} ${decodeCursor(cursor, columns.length)}`
    : undefined;

  const rows = await query
    .where(and(where, isAfterCursor))
    .orderBy(...columns.map(sortColumn))
    .limit(limit + 1);

  if (rows.length <= limit) {
    return { items: rows, nextCursor: null };
  }
  const items = rows.slice(0, limit);
  const lastSortValues = Object.keys(sortBy).map(
    (field) => items.at(-1)[field],
  );
  return { items, nextCursor: encodeCursor(lastSortValues) };
}
