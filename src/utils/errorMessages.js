import { t } from "i18next";

/** Translates `error.code` with the values in `error.details`. An unknown code gives the generic message. */
export function getErrorMessage(error) {
  return t([`errors.${error?.code}`, "errors.UNKNOWN"], {
    replace: error?.details,
  });
}
