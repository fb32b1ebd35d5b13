import { screen } from "@testing-library/react-native";
import { buildStaffAccount } from "../../../../../test/builders/account";
import { createErrorResponse } from "../../../../../test/fakeApiServer";
import { renderApp } from "../../../../../test/renderApp";

const PREVIEW = {
  createdCount: 2,
  updatedCount: 0,
  unchangedCount: 0,
  rowErrorCount: 0,
  rowErrors: [],
  dateOrder: null,
  layout: {
    sheetName: null,
    codePageOptions: [],
    rowCount: 2,
    columns: ["Number", "Last name", "From", "To"].map((name) => ({
      name,
      sampleValue: "",
    })),
    columnMapping: {
      reference: "Number",
      surname: "Last name",
      arrival: "From",
      departure: "To",
      status: null,
    },
  },
};

const CODE_PAGE_PREVIEW = {
  ...PREVIEW,
  layout: {
    ...PREVIEW.layout,
    codePageOptions: [
      { codePage: "cp1252", sampleText: "Jânis" },
      { codePage: "cp1251", sampleText: "Jвnis" },
      { codePage: "cp1253", sampleText: "Jβnis" },
      { codePage: "cp1257", sampleText: "Jānis" },
    ],
  },
};

async function previewFile(response) {
  const app = await renderApp({
    account: buildStaffAccount("manager"),
    responses: { "POST /bookings/import": response },
  });
  await app.user.press(await screen.findByRole("tab", { name: "Manage" }));
  await app.user.press(await screen.findByText("Bookings"));
  await app.user.press(
    await screen.findByRole("button", { name: "Import bookings" }),
  );
  await app.user.press(
    await screen.findByRole("button", {
      name: "Choose a file",
      disabled: false,
    }),
  );
  return app;
}

test("a file past a limit shows that limit", async () => {
  await previewFile(
    createErrorResponse(413, {
      code: "TOO_MANY_ROWS",
      details: { maxRowCount: 50_000 },
    }),
  );

  expect(
    await screen.findByText(
      "It has more than 50,000 rows. Export a shorter period.",
    ),
  ).toBeVisible();
});

test("a file without changes cannot be imported", async () => {
  await previewFile({ ...PREVIEW, createdCount: 0, unchangedCount: 2 });

  expect(
    await screen.findByRole("button", { name: "Nothing to import" }),
  ).toBeDisabled();
});

test("a failed import keeps the preview for a retry", async () => {
  const { user, fakeApiServer } = await previewFile(PREVIEW);
  const importButton = await screen.findByRole("button", {
    name: "Import 2 bookings",
  });
  fakeApiServer.responses["POST /bookings/import"] = createErrorResponse(500, {
    code: "INTERNAL_ERROR",
  });

  await user.press(importButton);

  expect(await screen.findByText(/^Something went wrong/)).toBeVisible();
  expect(
    screen.getByRole("button", { name: "Import 2 bookings" }),
  ).toBeEnabled();
});

test("a file that is not Unicode cannot be imported before a spelling is chosen", async () => {
  await previewFile(CODE_PAGE_PREVIEW);

  expect(await screen.findByText("Which spelling is right?")).toBeVisible();
  expect(
    screen.queryByRole("button", { name: "Import 2 bookings" }),
  ).toBeNull();
});

test("a spelling past the first three can be chosen", async () => {
  const { user } = await previewFile(CODE_PAGE_PREVIEW);

  await user.press(await screen.findByText("Show more spellings"));
  await user.press(screen.getByRole("button", { name: "Jānis" }));

  expect(
    await screen.findByRole("button", { name: "Spelling: Jānis" }),
  ).toBeVisible();
});

test("a file with an unrecognized required column also lists the optional fields", async () => {
  const columnMapping = {
    ...PREVIEW.layout.columnMapping,
    reference: null,
    room: null,
  };

  await previewFile(
    createErrorResponse(422, {
      code: "COLUMNS_MISSING",
      details: {
        layout: { ...PREVIEW.layout, columnMapping },
        missingFields: ["reference"],
      },
    }),
  );

  expect(
    await screen.findByRole("button", { name: "Room: Not in this file" }),
  ).toBeVisible();
});
