import { sql } from "drizzle-orm";

/** Like Drizzle's `inArray`, but binds `values` as one parameter, so their count has no limit. `values` may be an SQL array. */
export function equalsAny(column, values) {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Matches rows whose `column` contains `text`, without case. `%` and `_` are literal characters. */
export function containsText(column, text) {
  return sql`strpos(lower(${column}), lower(${text})) > 0`;
}
