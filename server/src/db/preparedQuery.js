/** Returns `(db, values) => rows`. Builds the query once per `db` and runs it as the prepared statement `name`. */
export function definePreparedQuery(name, buildQuery) {
  const statementsByDb = new WeakMap();

  return (db, values) => {
    if (!statementsByDb.has(db)) {
      statementsByDb.set(db, buildQuery(db).prepare(name));
    }
    return statementsByDb.get(db).execute(values);
  };
}
