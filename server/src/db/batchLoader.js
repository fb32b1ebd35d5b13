import DataLoader from "dataloader";
import { sql } from "drizzle-orm";

const LOADER_OPTIONS = {
  // Every load reads the database after it was requested, so a change of access applies at once.
  cache: false,
  batchScheduleFn: setImmediate,
  maxBatchSize: 100,
};

/**
 * Returns `(db, key) => value`. The loads of one event loop iteration share one call of
 * `loadBatch(db, keys)`, which returns a value for each key, in order.
 */
export function defineBatchLoader(loadBatch) {
  const loadersByDb = new WeakMap();

  return (db, key) => {
    if (!loadersByDb.has(db)) {
      loadersByDb.set(
        db,
        new DataLoader((keys) => loadBatch(db, keys), LOADER_OPTIONS),
      );
    }
    return loadersByDb.get(db).load(key);
  };
}

/** The subquery hides the array's length from PostgreSQL, which would otherwise plan the statement on every call. */
export function selectArrayPlaceholder(name, elementType) {
  const arrayType = sql.raw(`${elementType}[]`);
  return sql`(select ${sql.placeholder(name)}::${arrayType})::${arrayType}`;
}
