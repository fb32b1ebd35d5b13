/** An error that is sent to the client. `code` is stable and the app translates it; `message` is technical. */
export class ApiError extends Error {
  constructor(status, code, message, { fields, details } = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

/** Only for a missing or invalid session, because the app signs out on 401. */
export class UnauthenticatedError extends ApiError {
  constructor() {
    super(
      401,
      "UNAUTHENTICATED",
      "The bearer token is missing, revoked or expired",
    );
  }
}

export class ForbiddenError extends ApiError {
  constructor(code, message, details) {
    super(403, code, message, { details });
  }
}

export class NotFoundError extends ApiError {
  constructor(code, message, details) {
    super(404, code, message, { details });
  }
}

export class ConflictError extends ApiError {
  constructor(code, message, details) {
    super(409, code, message, { details });
  }
}

export class PayloadTooLargeError extends ApiError {
  constructor(code, message, details) {
    super(413, code, message, { details });
  }
}

/** `fields` maps each input field to its error codes, such as `{ birthDate: ["GUEST_UNDER_AGE"] }`. */
export class ValidationError extends ApiError {
  constructor(code, message, fields, details) {
    super(422, code, message, { fields, details });
  }
}

/** A ValidationError for one `field`, with `code` as both the error code and the field's code. */
export class FieldError extends ValidationError {
  constructor(field, code, message, details) {
    super(code, message, { [field]: [code] }, details);
  }
}

export class RateLimitError extends ApiError {
  constructor(code, message, retryAfterSeconds) {
    super(429, code, message, { details: { retryAfterSeconds } });
  }
}

export class ServiceUnavailableError extends ApiError {
  constructor(code, message) {
    super(503, code, message);
  }
}
