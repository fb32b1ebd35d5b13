import { sql } from "drizzle-orm";

const CIPHERTEXT_PATTERN = /v1\.[\w-]{16}\.[\w-]{22}\.[\w-]+/g;

/** Returns the names of the tables that contain `text`, also in a job payload or an encrypted column. */
export async function listTablesContaining({ db, context }, text) {
  const { rows: tables } = await db.execute(sql`
    select schemaname, tablename from pg_tables
    where schemaname in ('public', 'graphile_worker')
    order by tablename
  `);

  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await db.execute(sql`
      select to_jsonb(table_row)::text as json
      from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} as table_row
    `);
    const plaintextRows = rows.map(({ json }) =>
      json.replace(CIPHERTEXT_PATTERN, (ciphertext) =>
        context.keyring.decrypt(ciphertext),
      ),
    );
    if (plaintextRows.some((row) => row.includes(text))) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}
