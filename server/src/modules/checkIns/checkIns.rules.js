import { randomInt } from "node:crypto";
import { countFullYears } from "../../calendar.js";
import { FieldError } from "../../http/errors.js";

const MIN_AGE_YEARS = 16;
const MAX_AGE_YEARS = 120;

// Omits 0, 1, I, L and O, which staff could misread when typing the code.
const QR_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const QR_CODE_LENGTH = 6;

/** Age is taken on the arrival date. */
export function assertGuestAge({ birthDate, arrival }) {
  const ageYears = countFullYears(birthDate, arrival);
  if (ageYears < MIN_AGE_YEARS) {
    throw new FieldError(
      "birthDate",
      "GUEST_UNDER_AGE",
      `birthDate gives an age below ${MIN_AGE_YEARS} on arrival=${arrival}`,
    );
  }
  if (ageYears > MAX_AGE_YEARS) {
    throw new FieldError(
      "birthDate",
      "INVALID",
      `birthDate gives an age above ${MAX_AGE_YEARS} on arrival=${arrival}`,
    );
  }
}

/** Returns a typed document number or QR code in upper case, without spaces and hyphens. */
export function normalizeIdentifier(text) {
  return text.replace(/[\s\p{Pd}]/gu, "").toUpperCase();
}

export function generateCheckInQrCode() {
  return Array.from(
    { length: QR_CODE_LENGTH },
    () => QR_CODE_ALPHABET[randomInt(QR_CODE_ALPHABET.length)],
  ).join("");
}
