import { t } from "i18next";
import { countFullYears, parseTypedDate } from "@utils/dates";

// The server applies the same rules. They are repeated so that the form answers at once.
const MIN_AGE_YEARS = 16;
const DOC_NUMBER_PATTERN = /^[A-Za-z0-9]{5,20}$/;

export function validateBirthDate(typedDate, arrival) {
  const birthDate = parseTypedDate(typedDate);
  if (!birthDate) {
    return t("errors.DATE_INVALID");
  }
  return (
    countFullYears(birthDate, arrival) >= MIN_AGE_YEARS ||
    t("errors.GUEST_UNDER_AGE")
  );
}

export function validateDocNumber(docNumber) {
  return (
    DOC_NUMBER_PATTERN.test(docNumber.replace(/[\s-]/g, "")) ||
    t("errors.DOC_NUMBER_INVALID")
  );
}

export function validateTermsAccepted(isAccepted) {
  return isAccepted || t("errors.TERMS_NOT_ACCEPTED");
}
