import { is, sql } from "drizzle-orm";
import { PgTimestamp } from "drizzle-orm/pg-core";
import pg from "pg";

function formatJsonValue(field) {
  return is(field, PgTimestamp)
    ? sql`to_char(${field} at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : field;
}

/** `fields` maps each key to a column or an SQL expression. An instant column becomes the text of `Date.toISOString`. */
export function buildJsonObject(fields) {
  const pairs = Object.entries(fields).map(
    ([key, field]) =>
      sql`${sql.raw(pg.escapeLiteral(key))}, ${formatJsonValue(field)}`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** Like `db.select(fields)`, with each row as one JSON value. That parses several times faster than its columns. */
export function selectJsonRows(db, fields) {
  return db.select({ row: buildJsonObject(fields) });
}

/** Collects the rows of a `selectJsonRows` query, in its order. */
export function buildJsonArray(query) {
  return sql`array_to_json(array(${query}))`;
}
