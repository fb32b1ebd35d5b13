import axios from "axios";
import { createRemoteJWKSet, errors, jwtVerify } from "jose";
import { ForbiddenError, ServiceUnavailableError } from "../http/errors.js";

// A sign-in makes up to three requests within the app's 15 s timeout.
const TIMEOUT_MS = 4500;
const MAX_RESPONSE_BYTES = 256 * 1024;
const CLOCK_TOLERANCE_SECONDS = 60;

// Any other error of jwtVerify means that the key set could not be loaded.
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

export class SignInRejectedError extends ForbiddenError {
  constructor(message) {
    super("PLATFORM_SIGN_IN_FAILED", message);
  }
}

class ProviderUnavailableError extends ServiceUnavailableError {
  constructor(url, { code, status }) {
    super(
      "SIGN_IN_PROVIDER_UNAVAILABLE",
      `The request to url=${url} failed: code=${code} status=${status}`,
    );
  }
}

async function requestJson(options) {
  try {
    const response = await axios.request({
      ...options,
      proxy: false,
      maxRedirects: 0,
      maxContentLength: MAX_RESPONSE_BYTES,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return response.data;
  } catch (error) {
    // RFC 6749, section 5.2: the statuses of a refused grant or client.
    if (error.status === 400 || error.status === 401) {
      throw new SignInRejectedError(
        `url=${options.url} answered error=${error.response.data?.error}`,
      );
    }
    throw new ProviderUnavailableError(options.url, error);
  }
}

/** Omits the `fields` that are undefined. */
function postForm(url, fields) {
  return requestJson({
    method: "post",
    url,
    headers: { "content-type": "application/x-www-form-urlencoded" },
    data: fields,
  });
}

/** Returns an OpenID Connect client. It sends no request until a method is called. */
export function createOidcClient({ issuer, issuerAliases = [] }) {
  let metadata;
  let keySet;

  async function getMetadata() {
    metadata ??= await requestJson({
      url: `${issuer}/.well-known/openid-configuration`,
    });
    return metadata;
  }

  async function exchangeCode(fields) {
    const { token_endpoint: url } = await getMetadata();
    const tokens = await postForm(url, {
      grant_type: "authorization_code",
      ...fields,
    });
    return { idToken: tokens.id_token, refreshToken: tokens.refresh_token };
  }

  async function revokeToken(fields) {
    const { revocation_endpoint: url } = await getMetadata();
    await postForm(url, fields);
  }

  /** Returns the claims of `idToken` after checking its signature, issuer, audience, expiry and nonce. */
  async function verifyIdToken({ idToken, clientId, nonce }) {
    const { jwks_uri: url } = await getMetadata();
    keySet ??= createRemoteJWKSet(new URL(url), {
      timeoutDuration: TIMEOUT_MS,
    });

    const { payload } = await jwtVerify(idToken, keySet, {
      algorithms: ["RS256"],
      issuer: [issuer, ...issuerAliases],
      // jose skips an undefined audience. In a list, undefined matches nothing.
      audience: [clientId],
      requiredClaims: ["sub", "exp", "nonce"],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error) => {
      throw INVALID_TOKEN_ERRORS.some(
        (errorClass) => error instanceof errorClass,
      )
        ? new SignInRejectedError(`The id token is invalid: ${error.message}`)
        : new ProviderUnavailableError(url, error);
    });

    if (payload.nonce !== nonce) {
      throw new SignInRejectedError(
        'The id token is invalid: unexpected "nonce" claim value',
      );
    }
    return payload;
  }

  return { getMetadata, exchangeCode, revokeToken, verifyIdToken };
}
