import { randomUUID } from "node:crypto";
import mapValues from "lodash/mapValues";
import openApiDocument from "../server/openapi.json";

export const SAMPLE_ID = "00000000-0000-4000-8000-000000000001";

const SAMPLES_BY_FORMAT = {
  uuid: SAMPLE_ID,
  date: "2030-03-14",
  "date-time": "2030-03-14T15:00:00.000Z",
};

// Fields whose schema accepts more than the app can render.
const SAMPLES_BY_FIELD = {
  currency: "USD",
  timezone: "America/Montevideo",
  nationality: "ES",
  nextCursor: null,
};

const SAMPLES_BY_TYPE = {
  string: "Sample",
  integer: 2,
  number: 2,
  boolean: true,
  null: null,
};

function buildFieldSample(schema, field) {
  // Threads of all kinds share one list, so their ids must differ.
  if (/threadId$/i.test(field)) {
    return randomUUID();
  }
  return field in SAMPLES_BY_FIELD
    ? SAMPLES_BY_FIELD[field]
    : buildSample(schema);
}

/** Returns a value of the OpenAPI `schema`: the first alternative of each choice, and one item per list. */
function buildSample(schema) {
  if (schema.$ref) {
    return buildNamedSample(schema.$ref.split("/").at(-1));
  }
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (alternatives) {
    return buildSample(alternatives[0]);
  }

  const [type] = [schema.type].flat();
  if (type === "object") {
    return mapValues(schema.properties, buildFieldSample);
  }
  if (type === "array") {
    return [buildSample(schema.items)];
  }
  return (
    schema.enum?.[0] ??
    SAMPLES_BY_FORMAT[schema.format] ??
    SAMPLES_BY_TYPE[type]
  );
}

export function buildNamedSample(schemaName) {
  return buildSample(openApiDocument.components.schemas[schemaName]);
}

/** Returns fake API responses for every GET that answers JSON. */
export function buildSampleResponses() {
  const entries = Object.entries(openApiDocument.paths).flatMap(
    ([path, { get }]) => {
      const schema = get?.responses[200]?.content?.["application/json"]?.schema;
      return schema
        ? [[`GET ${path.replace(/\{\w+\}/g, ":id")}`, buildSample(schema)]]
        : [];
    },
  );
  return Object.fromEntries(entries);
}
