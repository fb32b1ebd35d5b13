import DataLoader from "dataloader";
import { sql } from "drizzle-orm";
import mapValues from "lodash-es/mapValues.js";
import { buildJsonArray } from "./json.js";

const LOADER_OPTIONS = {
  // Every call reads the database after it was made, so a change of access applies at once.
  cache: false,
  batchScheduleFn: setImmediate,
  // One connection runs a batch serially. A small one leaves work for the pool's other connections.
  maxBatchSize: 6,
};

function createLoader(db, { name, parameterTypes, buildQuery }) {
  const parameters = mapValues(
    parameterTypes,
    (type, parameterName) => sql`calls.${sql.identifier(parameterName)}`,
  );
  const columnDefinitions = Object.entries(parameterTypes).map(
    ([parameterName, type]) =>
      sql`${sql.identifier(parameterName)} ${sql.raw(type)}`,
  );

  const statement = db
    .select({ rows: buildJsonArray(buildQuery(db, parameters)) })
    .from(
      sql`rows from (json_to_recordset(${sql.placeholder("calls")}) as ${columnDefinitions}) with ordinality as calls`,
    )
    .orderBy(sql`calls.ordinality`)
    .prepare(name);

  return new DataLoader(async (calls) => {
    const results = await statement.execute({ calls: JSON.stringify(calls) });
    return results.map(({ rows }) => rows);
  }, LOADER_OPTIONS);
}

/**
 * Returns `(db, values) => rows` for a select that many requests run at once. A round trip costs this process
 * more than a small select does, so the calls of one event loop iteration share one prepared statement.
 * They also share its failure: `values` must be valid for their types.
 *
 * @param {object} definition
 * @param {string} definition.name The name of the prepared statement.
 * @param {Record<string, string>} definition.parameterTypes The PostgreSQL type of each key of `values`.
 * @param {Function} definition.buildQuery `(db, parameters) => query` for one call. It starts with `selectJsonRows`.
 */
export function defineBatchedQuery(definition) {
  const loadersByDb = new WeakMap();

  return (db, values) => {
    if (!loadersByDb.has(db)) {
      loadersByDb.set(db, createLoader(db, definition));
    }
    return loadersByDb.get(db).load(values);
  };
}
