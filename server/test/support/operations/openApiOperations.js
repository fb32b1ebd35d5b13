import fs from "node:fs";

const document = JSON.parse(
  fs.readFileSync(new URL("../../../openapi.json", import.meta.url), "utf8"),
);

function listBodyFields(schema) {
  const resolvedSchema = schema?.$ref
    ? document.components.schemas[schema.$ref.split("/").at(-1)]
    : schema;
  return Object.keys(resolvedSchema?.properties ?? {});
}

function describeOperation({ path, method, definition }) {
  const { operationId, security, parameters = [], requestBody } = definition;
  const [mediaType] = Object.keys(requestBody?.content ?? {});
  const listParameters = (location) =>
    parameters
      .filter((parameter) => parameter.in === location)
      .map(({ name }) => name);

  return {
    operationId,
    method,
    path,
    mediaType,
    isPublic: security.length === 0,
    fieldPaths: [
      ...listParameters("path").map((name) => `params.${name}`),
      ...listParameters("query").map((name) => `query.${name}`),
      ...listBodyFields(requestBody?.content[mediaType].schema).map(
        (name) => `body.${name}`,
      ),
    ],
  };
}

/** Every operation of openapi.json. `fieldPaths` names its inputs, such as "query.limit". */
export const OPERATIONS = Object.entries(document.paths).flatMap(
  ([path, definitionsByMethod]) =>
    Object.entries(definitionsByMethod).map(([method, definition]) =>
      describeOperation({ path, method, definition }),
    ),
);
