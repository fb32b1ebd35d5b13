import { randomUUID } from "node:crypto";
import { buildSignatureHeaders } from "../../../src/adapters/signedRequest.js";

const formatValue = (value) =>
  typeof value === "string" ? value.toWellFormed() : JSON.stringify(value);

/** Returns `[name, text]` pairs. An array repeats its name, and undefined is omitted. */
function listTextFields(fields) {
  return Object.entries(fields ?? {})
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) =>
      [value].flat().map((item) => [name, formatValue(item)]),
    );
}

function encodeMultipartBody({ body, file }) {
  const form = new FormData();
  listTextFields(body).forEach(([name, text]) => form.append(name, text));
  form.append("file", new Blob([file]), "upload");
  return form;
}

const BODY_ENCODERS = {
  "application/json": ({ body = {} }) => JSON.stringify(body),
  "application/x-www-form-urlencoded": ({ body }) =>
    String(new URLSearchParams(listTextFields(body))),
  "multipart/form-data": encodeMultipartBody,
};

function buildUrl(serverUrl, { path }, { params, query }) {
  const resolvedPath = path.replace(/\{(\w+)\}/g, (match, name) =>
    encodeURIComponent(formatValue(params[name])),
  );
  return `${serverUrl}${resolvedPath}?${new URLSearchParams(listTextFields(query))}`;
}

/**
 * Sends an OperationRequest to `server.url` and follows no redirect. The text `request.rawBody` replaces the encoded body.
 * @returns {Promise<{ status: number, text: string, body: object | undefined }>}
 */
export async function sendOperationRequest(server, operation, request) {
  const { method, mediaType } = operation;
  const { user, webhookSecret, rawBody } = request;
  const payload = rawBody ?? BODY_ENCODERS[mediaType]?.(request);

  const response = await fetch(buildUrl(server.url, operation, request), {
    method: method.toUpperCase(),
    headers: {
      ...(user && { authorization: `Bearer ${user.token}` }),
      ...(typeof payload === "string" && { "content-type": mediaType }),
      ...(webhookSecret &&
        buildSignatureHeaders({
          secret: webhookSecret,
          webhookId: randomUUID(),
          payload,
        })),
    },
    body: payload,
    redirect: "manual",
  });
  const text = await response.text();
  const isJson = response.headers.get("content-type")?.includes("json");

  return {
    status: response.status,
    text,
    body: isJson ? JSON.parse(text) : undefined,
  };
}
