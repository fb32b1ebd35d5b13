import { findCaller } from "../modules/access/access.service.js";
import { UnauthenticatedError } from "./errors.js";

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Returns middleware that stores the session's Caller in `response.locals.caller`. */
export function createAuthentication(context) {
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const caller = token && (await findCaller(context, token));
    if (!caller) {
      throw new UnauthenticatedError();
    }

    response.locals.caller = caller;
    next();
  };
}
