import { customType, timestamp, uuid } from "drizzle-orm/pg-core";

// Column builders are nouns, like Drizzle's own.
export const primaryId = () => uuid().primaryKey().defaultRandom();

export const foreignId = (table, onDelete = "cascade") =>
  uuid().references(() => table.id, { onDelete });

// Millisecond precision equals Date's, so a value survives a round trip through a cursor.
// There is no default: services write `clock.now()`.
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const bytea = customType({ dataType: () => "bytea" });
