import { findCaller } from "../modules/access/access.service.js";
import { UnauthenticatedError } from "./errors.js";

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Returns middleware that stores the session's Caller in `response.locals.caller`. */
export function createAuthentication(context, operation) {
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const caller = token && (await findCaller(context, token));
    if (caller) {
      response.locals.caller = caller;
      return next();
    }
    if (token && (await operation.isCompletedForToken?.(context, token))) {
      return response.status(operation.status).end();
    }
    throw new UnauthenticatedError();
  };
}
