import { and, eq, getTableName, isNotNull } from "drizzle-orm";
import { selectPage } from "../../http/pagination.js";
import { ENCRYPTED_COLUMNS } from "./encryptedColumns.js";

const PAGE_SIZE = 500;

function selectCiphertextPage(db, { column, primaryKey, cursor }) {
  const query = db
    .select({ key: primaryKey, ciphertext: column })
    .from(column.table);
  return selectPage(query, {
    where: isNotNull(column),
    sortBy: { key: primaryKey },
    cursor,
    limit: PAGE_SIZE,
  });
}

function decryptColumnValue(keyring, { column, ciphertext }) {
  try {
    return keyring.decrypt(ciphertext);
  } catch (error) {
    throw new Error(
      `Neither APP_SECRET nor FALLBACK_APP_SECRET decrypts a value in table=${getTableName(column.table)}`,
      { cause: error },
    );
  }
}

/** Checks one value of each column. A process with a wrong secret would store values that no other process can read. */
export async function assertStoredValuesDecrypt({ db, keyring }) {
  for (const { column } of ENCRYPTED_COLUMNS) {
    const [row] = await db
      .select({ ciphertext: column })
      .from(column.table)
      .where(isNotNull(column))
      .limit(1);
    if (row) {
      decryptColumnValue(keyring, { column, ...row });
    }
  }
}

async function reencryptColumn({ db, keyring }, { column, primaryKey }) {
  let valueCount = 0;
  let cursor;
  do {
    const page = await selectCiphertextPage(db, { column, primaryKey, cursor });
    for (const { key, ciphertext } of page.items) {
      const plaintext = decryptColumnValue(keyring, { column, ciphertext });
      // The condition on `ciphertext` keeps a value that a running process has replaced or cleared since the read.
      const { rowCount } = await db
        .update(column.table)
        .set({ [column.name]: keyring.encrypt(plaintext) })
        .where(and(eq(primaryKey, key), eq(column, ciphertext)));
      valueCount += rowCount;
    }
    cursor = page.nextCursor;
  } while (cursor);
  return valueCount;
}

/** Encrypts every stored value with the keyring's current secret and returns their count. It is safe to repeat. */
export async function reencryptStoredValues(context) {
  let valueCount = 0;
  for (const encryptedColumn of ENCRYPTED_COLUMNS) {
    valueCount += await reencryptColumn(context, encryptedColumn);
  }
  return valueCount;
}
