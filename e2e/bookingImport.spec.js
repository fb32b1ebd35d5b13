import {
  getImportFixturePath,
  listAllBookings,
} from "../server/test/factories/bookingImports.js";
import { createUser } from "../server/test/factories/users.js";
import { runProductionScript } from "../server/test/support/productionProcess.js";
import { signInWithEmail, submitJoinForm } from "./support/arrivalSteps.js";
import { expect, startServerWithPreview, test } from "./support/fixtures.js";
import {
  buildCsvFile,
  openSetting,
  pickFile,
  pressRow,
} from "./support/manageSteps.js";
import {
  fillField,
  getText,
  openTab,
  pressButton,
  selectOption,
} from "./support/phone.js";

const testWithEmptyDatabase = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  server: async ({}, provide) => {
    const server = await startServerWithPreview();
    await provide(server);
    await server.stop();
  },
});

async function previewFile(openApp, hostel, file) {
  const page = await openApp(hostel.manager);
  await openSetting(page, "Import bookings");
  await pickFile(page, file);
  return page;
}

async function importOneBooking(page) {
  await pressButton(page, "Import 1 booking");
  await getText(page, "1 booking imported").waitFor();
}

testWithEmptyDatabase(
  "after hostel:create, the manager imports a sample and its guest joins",
  async ({ server, openApp }) => {
    test.slow();
    await runProductionScript("src/cli/createHostel.js", {
      args: [
        "--name=Dune Hostel",
        "--timezone=America/Montevideo",
        "--currency=USD",
        "--lat=-34.9",
        "--lng=-56.2",
        "--manager-email=owner@example.com",
      ],
      environment: { DATABASE_URL: server.databaseUrl },
    });
    const managerPage = await openApp();
    await pressButton(managerPage, "Skip");
    await signInWithEmail(managerPage, { server, email: "owner@example.com" });
    await fillField(managerPage, "Your name", "Marta Silva");
    await pressButton(managerPage, "Continue");

    await openTab(managerPage, "Manage");
    await pressRow(managerPage, "Bookings");
    await pressButton(managerPage, "Import bookings");
    await pickFile(managerPage, getImportFixturePath("cloudbeds-style.csv"));
    await pressButton(managerPage, "Import 3 bookings");
    await getText(managerPage, "3 bookings imported").waitFor();

    const guestPage = await openApp(await createUser(server));
    await submitJoinForm(guestPage, {
      reference: "571204418",
      surname: "de la cruz",
    });

    await expect(getText(guestPage, "Dune Hostel")).toBeVisible();
  },
);

test("the preview names the row that will be skipped", async ({
  hostel,
  openApp,
}) => {
  const page = await previewFile(
    openApp,
    hostel,
    getImportFixturePath("agency-style.csv"),
  );

  await pressButton(page, /^Díaz, Inés/);

  await expect(
    getText(
      page,
      "Row 7: departure 18 Mar 2030 is before arrival 20 Mar 2030.",
    ),
  ).toBeVisible();
});

test("the answer to an ambiguous date decides the arrival", async ({
  hostel,
  openApp,
}) => {
  const page = await previewFile(
    openApp,
    hostel,
    getImportFixturePath("ambiguous-dates.csv"),
  );

  await pressButton(page, "3 Apr 2030");
  await importOneBooking(page);

  expect(await listAllBookings(hostel)).toMatchObject([
    { arrival: "2030-04-03" },
  ]);
});

test("the chosen spelling decides the surname in a file that is not Unicode", async ({
  hostel,
  openApp,
}) => {
  const page = await previewFile(
    openApp,
    hostel,
    getImportFixturePath("windows-1250.csv"),
  );

  await pressButton(page, "Wałęsa");
  await importOneBooking(page);

  expect(await listAllBookings(hostel)).toMatchObject([{ surname: "Wałęsa" }]);
});

test("a manager changes a wrongly chosen spelling", async ({
  hostel,
  openApp,
}) => {
  const page = await previewFile(
    openApp,
    hostel,
    getImportFixturePath("windows-1250.csv"),
  );
  await pressButton(page, "Wa³êsa");

  await pressButton(page, "Spelling: Wa³êsa");
  await selectOption(page, "Wałęsa");
  await importOneBooking(page);

  expect(await listAllBookings(hostel)).toMatchObject([{ surname: "Wałęsa" }]);
});

test("a manager maps a column that was not recognized", async ({
  hostel,
  openApp,
}) => {
  const page = await previewFile(
    openApp,
    hostel,
    buildCsvFile(
      "Folio,Surname,Arrival,Departure\nF1,Nair,2030-03-14,2030-03-17",
    ),
  );

  await pressButton(page, "Reference: Choose");
  await selectOption(page, "Folio");
  await importOneBooking(page);

  expect(await listAllBookings(hostel)).toMatchObject([{ reference: "F1" }]);
});
