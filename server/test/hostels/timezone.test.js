import { expect, test } from "vitest";
import { Timezone } from "../../src/modules/hostels/hostels.schemas.js";

test.each(["Europe/Berlin", "America/Argentina/Buenos_Aires", "UTC"])(
  "accepts the time zone %s",
  (timezone) => {
    expect(Timezone.safeParse(timezone).success).toBe(true);
  },
);

test.each(["IST", "CET", "+03:00"])(
  "rejects %s, which PostgreSQL and Luxon read differently",
  (timezone) => {
    expect(Timezone.safeParse(timezone).success).toBe(false);
  },
);
