import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
} from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { BODY_FORMATS } from "./bodyParsers.js";
import { ErrorBody } from "./schemas.js";

const BinaryContent = z.string().meta({ format: "binary" });

function describeRequestBody({ body, bodyFormat }) {
  const schema =
    bodyFormat === "multipart"
      ? body.safeExtend({ file: BinaryContent })
      : body;
  return {
    required: true,
    content: { [BODY_FORMATS[bodyFormat].mediaType]: { schema } },
  };
}

function describeResponseContent({ response, responseMediaType }) {
  if (responseMediaType) {
    return { [responseMediaType]: { schema: BinaryContent } };
  }
  return response && { "application/json": { schema: response } };
}

export function buildOpenApiDocument(operations) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "session", {
    type: "http",
    scheme: "bearer",
  });

  for (const operation of operations) {
    const {
      method,
      path,
      operationId,
      summary,
      tags,
      isPublic,
      params,
      query,
      body,
      status,
    } = operation;
    registry.registerPath({
      method,
      path: path.replace(/:(\w+)/g, "{$1}"),
      operationId,
      summary,
      tags,
      security: isPublic ? [] : [{ session: [] }],
      request: { params, query, body: body && describeRequestBody(operation) },
      responses: {
        [status]: {
          description: "Success",
          content: describeResponseContent(operation),
        },
        default: {
          description: "Error",
          content: describeResponseContent({ response: ErrorBody }),
        },
      },
    });
  }

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Topbunk API", version: "1" },
  });
}
