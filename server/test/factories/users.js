import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { runTransaction } from "../../src/db/transaction.js";
import { signInVerifiedEmail } from "../../src/modules/auth/auth.service.js";

/** Returns `get(path, query)`, `post(path, body)`, `put`, `patch` and `delete`. Each returns a supertest request. */
export function createApiClient(server, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const createRequest = (method, path) =>
    supertest(server.url)[method](path).set(headers);

  return {
    get: (path, query = {}) => createRequest("get", path).query(query),
    post: (path, body) => createRequest("post", path).send(body),
    put: (path, body) => createRequest("put", path).send(body),
    patch: (path, body) => createRequest("patch", path).send(body),
    delete: (path) => createRequest("delete", path),
  };
}

/** Returns the body of a request that a test's set-up expects to succeed. */
export async function getResponseBody(request) {
  const response = await request;
  if (!response.ok) {
    throw new Error(
      `${request.method} ${request.url} answered status=${response.status}: ${response.text}`,
    );
  }
  return response.body;
}

/** Opens a session without an email code. Returns the user's fields, `token` and the methods of createApiClient. */
export async function signIn(server, email) {
  const { token, user } = await runTransaction(server.db, (tx) =>
    signInVerifiedEmail(server.context, tx, { email }),
  );
  return { ...user, token, ...createApiClient(server, token) };
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export async function createUser(
  server,
  { email = generateEmail(), displayName = "Ana Lopez", ...changes } = {},
) {
  const user = await signIn(server, email);
  const updatedUser = await getResponseBody(
    user.patch("/me", { displayName, ...changes }),
  );
  return { ...user, ...updatedUser };
}
