import { afterAll, beforeEach } from "vitest";
import { startTestServer } from "./startTestServer.js";

/** Vitest evaluates this module once per test file, so each file has its own server and database. */
export const server = await startTestServer();

beforeEach(server.reset);
afterAll(server.stop);
