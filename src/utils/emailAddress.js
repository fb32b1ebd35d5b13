import { t } from "i18next";

/** A TextField `validate`. It catches typing mistakes; the server applies the full rule. */
export function validateEmailAddress(text) {
  return (
    /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text.trim()) || t("errors.EMAIL_INVALID")
  );
}
