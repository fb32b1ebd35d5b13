import { loadStorageConfig } from "../config.js";
import { createDb, createPool } from "../db/pool.js";
import { createKeyring } from "../keyring.js";
import { createLogger } from "../logger.js";
import { reencryptStoredValues } from "../modules/encryption/encryption.service.js";
import { runCommand } from "./runCommand.js";

await runCommand(async () => {
  const config = loadStorageConfig(process.env);
  const pool = createPool(config, createLogger("warn"));

  const valueCount = await reencryptStoredValues({
    db: createDb(pool),
    keyring: createKeyring(config.appSecret, config.fallbackAppSecret),
  });
  await pool.end();
  console.log(`Encrypted ${valueCount} values with APP_SECRET.`);
});
