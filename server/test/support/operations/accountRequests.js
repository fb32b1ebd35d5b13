import {
  authorizeAtProvider,
  buildTrustedClaims,
} from "../../factories/platformSignIn.js";
import {
  createApiClient,
  generateEmail,
  getResponseBody,
} from "../../factories/users.js";
import { buildEmptyRequest } from "./scenario.js";

const buildEmailBody = () => ({ body: { email: generateEmail() } });

export const accountRequests = {
  getHealth: () => ({}),
  getAppConfig: () => ({}),

  sendSignInCode: buildEmailBody,
  async verifySignInCode({ server }) {
    const email = generateEmail();
    await getResponseBody(
      createApiClient(server).post("/auth/code", { email }),
    );
    return { body: { email, code: server.smtp.getLatestCode(email) } };
  },
  revokeSession: buildEmptyRequest,

  startPlatformSignIn: () => ({
    body: { provider: "google", platform: "android" },
  }),
  verifyPlatformSignIn: async ({ server }) => ({
    body: await authorizeAtProvider(server, {
      provider: "google",
      claims: buildTrustedClaims(generateEmail()),
    }),
  }),
  relayAppleRequest: () => ({
    query: { state: "apple-state", nonce: "apple-nonce" },
  }),
  relayAppleResponse: () => ({
    body: { state: "apple-state", code: "apple-code" },
  }),

  getMe: buildEmptyRequest,
  updateMe: ({ guest }) => ({ user: guest, body: { displayName: "Ana" } }),
  deleteMe: buildEmptyRequest,
  getDeletionPage: () => ({}),
  submitDeletionForm: buildEmailBody,
};
