import express from "express";
import multer from "multer";
import { ApiError, FieldError, PayloadTooLargeError } from "./errors.js";

const BYTES_PER_MEGABYTE = 1024 * 1024;

function createMultipartParser({ maxFileMegabytes }) {
  const parseMultipart = multer({
    limits: {
      fileSize: maxFileMegabytes * BYTES_PER_MEGABYTE,
      files: 1,
      fields: 20,
      fieldSize: 64 * 1024,
    },
  }).single("file");

  return (request, response, next) =>
    parseMultipart(request, response, (error) => {
      if (error?.code === "LIMIT_FILE_SIZE") {
        return next(
          new PayloadTooLargeError(
            "FILE_TOO_LARGE",
            `file exceeds ${maxFileMegabytes} MB`,
            { maxFileMegabytes },
          ),
        );
      }
      if (error) {
        return next(
          new ApiError(
            400,
            "MALFORMED_REQUEST",
            `The multipart body is invalid: ${error.message}`,
          ),
        );
      }
      if (!request.file) {
        return next(
          new FieldError(
            "file",
            "REQUIRED",
            "The multipart field file is missing",
          ),
        );
      }
      if (request.file.size === 0) {
        return next(
          new FieldError(
            "file",
            "FILE_EMPTY",
            "The multipart field file has 0 bytes",
          ),
        );
      }
      return next();
    });
}

/** The media type and parser for each `bodyFormat` of defineOperation. */
export const BODY_FORMATS = {
  json: {
    mediaType: "application/json",
    createParser: () => express.json({ limit: "256kb" }),
  },
  form: {
    mediaType: "application/x-www-form-urlencoded",
    createParser: () => express.urlencoded({ limit: "32kb" }),
  },
  multipart: {
    mediaType: "multipart/form-data",
    createParser: createMultipartParser,
  },
  // The signature covers the exact bytes, so JSON parsing happens during verification.
  webhook: {
    mediaType: "application/json",
    createParser: () => express.raw({ type: () => true, limit: "5mb" }),
  },
};
