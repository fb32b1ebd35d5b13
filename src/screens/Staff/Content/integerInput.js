import { t } from "i18next";

/** Returns the TextField props of a whole number from 1 to `max`. */
export function getIntegerInputProps(max) {
  return {
    inputMode: "numeric",
    maxLength: String(max).length,
    validate(text) {
      const isInRange =
        /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= max;
      return isInRange || t("content.integerRange", { max });
    },
  };
}

export function parseOptionalInteger(text) {
  return text.trim() === "" ? null : Number(text);
}
