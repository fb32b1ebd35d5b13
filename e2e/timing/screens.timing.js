// `npm run bench:screens`: a benchmark, not a timed test. Each figure includes Playwright's own round trips.
import times from "lodash/times.js";
import { createOffer } from "../../server/test/factories/extras.js";
import { buildPmsBooking } from "../../server/test/factories/stays.js";
import { createTip } from "../../server/test/factories/tips.js";
import { test } from "../screenshots/fixtures.js";
import { setOffline } from "../support/phone.js";

const RUN_COUNT = 5;

// Each tab with a text of its content. The first tab opens at start-up.
const GUEST_TABS = {
  Home: "Make the most of it",
  Extras: "left today",
  Local: "from hostel",
  Inbox: "Locker 14",
  Community: "save some sunset",
};
const MANAGER_TABS = {
  Dashboard: "Arriving today",
  "Check-ins": "Mateus",
  Inbox: "Locker 14",
  Community: "save some sunset",
  Manage: "offers ·",
};

async function timeTabs(page, textsByTab) {
  const durationsMs = [];
  for (const [index, [tab, text]] of Object.entries(textsByTab).entries()) {
    const startTimeMs = performance.now();
    await (index === 0
      ? page.reload()
      : page.locator("[role=tab]", { hasText: tab }).dispatchEvent("click"));
    await page.waitForFunction(
      (expectedText) => document.body.textContent.includes(expectedText),
      text,
    );
    durationsMs.push(performance.now() - startTimeMs);
  }
  return durationsMs;
}

async function printMedians(label, page, textsByTab) {
  const runs = [];
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
    runs.push(await timeTabs(page, textsByTab));
  }

  const cells = Object.keys(textsByTab).map((tab, index) => {
    const sortedDurationsMs = runs
      .map((run) => run[index])
      .sort((first, second) => first - second);
    return `${tab} ${Math.round(sortedDurationsMs[Math.floor(RUN_COUNT / 2)])} ms`;
  });
  console.log(`${label}: ${cells.join(", ")}`);
}

async function printTimings(openApp, demo) {
  const guestPage = await openApp(demo.guests.jonas);
  await printMedians("Guest, online", guestPage, GUEST_TABS);
  await setOffline(guestPage, true);
  await printMedians("Guest, offline", guestPage, GUEST_TABS);
  await printMedians(
    "Manager",
    await openApp(demo.hostel.manager),
    MANAGER_TABS,
  );
}

test("the demo hostel", ({ openApp, demo }) => printTimings(openApp, demo));

test("the demo hostel with 180 more offers, 90 more tips and 1,000 more arrivals", async ({
  openApp,
  demo,
}) => {
  await Promise.all(
    times(180, () => createOffer(demo.hostel, { dailyCapacity: 8 })),
  );
  await Promise.all(times(90, () => createTip(demo.hostel)));
  await demo.pms.sendBookings(times(1000, () => buildPmsBooking()));

  await printTimings(openApp, demo);
});
