import fs from "node:fs";

const document = JSON.parse(
  fs.readFileSync(new URL("../../../openapi.json", import.meta.url), "utf8"),
);

const REQUEST_KEYS = { path: "params", query: "query" };

/** Returns `{ path, schema }` for the value at `path` and for every value nested in it. */
function listFields(path, schemaOrReference) {
  const schemaName = schemaOrReference.$ref?.split("/").at(-1);
  const schema = document.components.schemas[schemaName] ?? schemaOrReference;
  const children = schema.items ? [schema.items] : (schema.properties ?? {});

  return [
    { path, schema },
    ...Object.entries(children).flatMap(([key, child]) =>
      listFields(`${path}.${key}`, child),
    ),
  ];
}

function describeOperation({ path, method, definition }) {
  const { operationId, security, parameters = [], requestBody } = definition;
  const [mediaType] = Object.keys(requestBody?.content ?? {});
  const parameterFields = parameters.flatMap((parameter) =>
    listFields(
      `${REQUEST_KEYS[parameter.in]}.${parameter.name}`,
      parameter.schema,
    ),
  );
  const bodyFields = mediaType
    ? listFields("body", requestBody.content[mediaType].schema)
    : [];

  return {
    operationId,
    method,
    path,
    mediaType,
    isPublic: security.length === 0,
    fields: [...parameterFields, ...bodyFields],
  };
}

/** Every operation of openapi.json. A field's `path` locates it in an OperationRequest, such as "query.limit". */
export const OPERATIONS = Object.entries(document.paths).flatMap(
  ([path, definitionsByMethod]) =>
    Object.entries(definitionsByMethod).map(([method, definition]) =>
      describeOperation({ path, method, definition }),
    ),
);

export function findOperation(operationId) {
  return OPERATIONS.find((operation) => operation.operationId === operationId);
}
