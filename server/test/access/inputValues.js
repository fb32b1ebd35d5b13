import fc from "fast-check";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
// Syntax of SQL, LIKE, i18next, String.replace, spreadsheets, HTML and mail headers.
const METACHARACTERS = "='\"\\%_ $t(a) {{b}} $& <i>\r\n\u202e😀";

const EDGE_VALUES_BY_FORMAT = {
  uuid: [UNKNOWN_ID],
  date: ["0000-01-01", "1900-01-01", "2030-02-30", "2199-12-31", "9999-12-31"],
  "date-time": ["0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"],
};

const encodeCursor = (values) =>
  Buffer.from(JSON.stringify(values)).toString("base64url");

// A list sorts by one to three columns.
const EDGE_CURSORS = [
  "2147483647",
  encodeCursor([1e308]),
  encodeCursor(["\0", true]),
  encodeCursor(["open", "infinity", UNKNOWN_ID]),
];

/** Returns the values that are most likely to pass the field's validation and fail after it. */
export function listEdgeValues({ path, schema }) {
  const { format, minimum = -1e308, maximum = 1e308, maxLength = 300 } = schema;
  const types = [schema.type].flat();

  if (path === "query.cursor") {
    return EDGE_CURSORS;
  }
  if (types.includes("integer") || types.includes("number")) {
    return [minimum, maximum, 2 ** 31];
  }
  if (types.includes("string") && !schema.enum) {
    return (
      EDGE_VALUES_BY_FORMAT[format] ?? [
        "a\0b",
        "a\ud800",
        METACHARACTERS.padEnd(maxLength, "語"),
      ]
    );
  }
  return [null, {}, []];
}

const textArbitrary = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({
    unit: fc.constantFrom(" ", "\0", "\ud800", "\udfff", "%", "9", "-"),
  }),
  fc.constantFrom("__proto__", "constructor", "x".repeat(11_000)),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.array(fc.jsonValue({ maxDepth: 0 }), { maxLength: 3 }).map(encodeCursor),
);

/** Any JSON value except a URL, whose host the server would look up when it is a PMS address. */
export const valueArbitrary = fc
  .oneof(
    textArbitrary,
    fc.double(),
    fc.maxSafeInteger(),
    fc.jsonValue({ maxDepth: 2 }),
    fc.constant(undefined),
  )
  .filter((value) => typeof value !== "string" || !URL.canParse(value.trim()));

/** Returns an arbitrary of copies of `file` that are cut short or have some bytes replaced. */
export function createCorruptFileArbitrary(file) {
  const offsetArbitrary = fc.nat(file.length - 1);
  const replaceBytes = (replacements) => {
    const copy = Buffer.from(file);
    replacements.forEach(([offset, byte]) => copy.writeUInt8(byte, offset));
    return copy;
  };

  return fc.oneof(
    offsetArbitrary.map((offset) => file.subarray(0, offset)),
    fc
      .array(fc.tuple(offsetArbitrary, fc.nat(255)), { minLength: 1 })
      .map(replaceBytes),
  );
}
