import {
  ApiError,
  NotFoundError,
  PayloadTooLargeError,
  RateLimitError,
  UnauthenticatedError,
  ValidationError,
} from "./errors.js";

// SQLSTATE class 22 covers values that PostgreSQL cannot store, such as NUL in text.
const DATA_EXCEPTION_PATTERN = /^22[0-9A-Z]{3}$/;

const FOREIGN_KEY_VIOLATION = "23503";

/** True when a write referenced an account that was deleted during the request. */
function isDeletedUserError({ cause }) {
  return (
    cause?.code === FOREIGN_KEY_VIOLATION &&
    cause.constraint.endsWith("_users_id_fk")
  );
}

/** `detail` names the missing key. */
function convertDeletedUserError({ cause }, caller) {
  return caller && cause.detail.includes(caller.userId)
    ? new UnauthenticatedError()
    : new NotFoundError(
        "USER_NOT_FOUND",
        "The request refers to a user who was deleted",
      );
}

function convertToApiError(error, caller) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.type === "entity.too.large") {
    return new PayloadTooLargeError(
      "PAYLOAD_TOO_LARGE",
      `The request body exceeds ${error.limit} bytes`,
    );
  }
  // Express and its body parsers set a 4xx status on errors that the request caused.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(
      error.status,
      "MALFORMED_REQUEST",
      "The request URL or body cannot be parsed",
    );
  }
  if (DATA_EXCEPTION_PATTERN.test(error.cause?.code)) {
    return new ValidationError(
      "VALIDATION_FAILED",
      `An input value is invalid: sqlState=${error.cause.code}`,
      {},
    );
  }
  if (isDeletedUserError(error)) {
    return convertDeletedUserError(error, caller);
  }
  return new ApiError(
    500,
    "INTERNAL_ERROR",
    "The server failed to process the request",
  );
}

export function handleUnknownRoute(request) {
  throw new NotFoundError(
    "ROUTE_NOT_FOUND",
    `No operation matches ${request.method} ${request.path}`,
  );
}

export function createErrorHandler(logger) {
  return (error, request, response, next) => {
    const apiError = convertToApiError(error, response.locals.caller);
    if (apiError.status >= 500) {
      logger.error(
        { error, operationId: response.locals.operationId },
        "Request failed",
      );
    }
    if (response.headersSent) {
      return next(apiError);
    }

    if (apiError instanceof RateLimitError) {
      response.set("Retry-After", String(apiError.details.retryAfterSeconds));
    }
    const { status, code, message, fields, details } = apiError;
    return response.status(status).json({ code, message, fields, details });
  };
}
