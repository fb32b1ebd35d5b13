import { parseArgs } from "node:util";
import { z } from "zod";
import { systemClock } from "../adapters/clock.js";
import { loadDatabaseUrl } from "../config.js";
import { createDb, createPool } from "../db/pool.js";
import { Email, Latitude, Longitude } from "../http/schemas.js";
import { createLogger } from "../logger.js";
import {
  Currency,
  HostelName,
  Timezone,
} from "../modules/hostels/hostels.schemas.js";
import { provisionHostel } from "../modules/provisioning/provisioning.service.js";
import { runCommand } from "./runCommand.js";

const NumericText = z.string().trim().min(1).transform(Number);

const Options = z.object({
  name: HostelName,
  timezone: Timezone,
  currency: Currency,
  lat: NumericText.pipe(Latitude),
  lng: NumericText.pipe(Longitude),
  "manager-email": Email,
});

function parseOptions() {
  const options = Object.fromEntries(
    Object.keys(Options.shape).map((name) => [name, { type: "string" }]),
  );
  const { values } = parseArgs({ options });

  const result = Options.safeParse(values);
  if (!result.success) {
    const lines = result.error.issues.map(
      ({ path, message }) =>
        `Option --${path[0]} is missing or invalid: ${message}`,
    );
    throw new Error(lines.join("\n"));
  }
  return result.data;
}

await runCommand(async () => {
  const { "manager-email": managerEmail, ...profile } = parseOptions();
  const pool = createPool(
    { databaseUrl: loadDatabaseUrl(process.env) },
    createLogger("warn"),
  );

  const hostel = await provisionHostel(
    { db: createDb(pool), clock: systemClock },
    { profile, managerEmail },
  );
  await pool.end();
  console.log(
    `Created hostel "${hostel.name}" with id ${hostel.id}. ${managerEmail} can sign in as its manager.`,
  );
});
