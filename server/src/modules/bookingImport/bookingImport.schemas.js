import { z } from "zod";
import { CalendarDate, Id } from "../../http/schemas.js";
import { ROW_ERROR_CODES } from "./bookingRows.rules.js";
import { CODE_PAGES, DEFAULT_CODE_PAGE } from "./codePages.rules.js";
import { IMPORT_FIELDS } from "./columnMapping.rules.js";
import { DATE_ORDERS } from "./dates.rules.js";
import { MAX_REPORTED_ROW_ERROR_COUNT } from "./importLimits.js";

const ImportField = z.enum(IMPORT_FIELDS);
const DateOrder = z.enum(DATE_ORDERS);
const CodePage = z.enum(CODE_PAGES);
const ColumnMapping = z.strictObject(
  Object.fromEntries(
    IMPORT_FIELDS.map((field) => [field, z.string().nullable()]),
  ),
);

const JsonText = z.string().transform((text, context) => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue("INVALID");
    return z.NEVER;
  }
});

export const BookingImportInput = z.object({
  hostelId: Id,
  dryRun: z.stringbool().optional(),
  dateOrder: DateOrder.optional(),
  codePage: CodePage.optional().meta({
    description: `The encoding of a CSV file that is not Unicode. Default: ${DEFAULT_CODE_PAGE}.`,
  }),
  columnMapping: JsonText.pipe(ColumnMapping.partial()).optional().meta({
    description:
      'JSON that corrects the detected columns, such as {"reference":"Code","room":null}.',
  }),
});

const BookingImportLayout = z
  .object({
    sheetName: z.string().nullable(),
    codePageOptions: z
      .array(z.object({ codePage: CodePage, sampleText: z.string() }))
      .meta({
        description:
          "The distinct readings of a CSV file that is not Unicode. Otherwise empty.",
      }),
    rowCount: z.int(),
    columns: z.array(z.object({ name: z.string(), sampleValue: z.string() })),
    columnMapping: ColumnMapping,
  })
  .meta({
    id: "BookingImportLayout",
    description:
      "Also details.layout of the errors COLUMNS_MISSING and AMBIGUOUS_DATE_ORDER.",
  });

const BookingImportRowError = z
  .object({
    rowNumber: z.int(),
    code: z.enum(ROW_ERROR_CODES),
    field: ImportField.optional(),
    value: z.string().optional(),
    arrival: CalendarDate.optional(),
    departure: CalendarDate.optional(),
  })
  .meta({ id: "BookingImportRowError" });

export const BookingImportResult = z
  .object({
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    rowErrorCount: z.int(),
    rowErrors: z.array(BookingImportRowError).max(MAX_REPORTED_ROW_ERROR_COUNT),
    dateOrder: DateOrder.nullable(),
    layout: BookingImportLayout,
  })
  .meta({ id: "BookingImportResult" });
