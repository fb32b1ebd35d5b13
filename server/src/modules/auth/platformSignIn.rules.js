const EMAIL_TRUST_RULES = {
  // Apple sends the claim as a boolean or as a string.
  apple: (claims) => String(claims.email_verified) === "true",
  // Outside Gmail and Workspace (`hd`), the mailbox may have changed owner since Google verified it.
  google: (claims) =>
    claims.email_verified === true &&
    (claims.email.toLowerCase().endsWith("@gmail.com") || Boolean(claims.hd)),
};

/** Whether `provider` vouches that the subject of `claims` owns the address in `claims.email`. */
export function isEmailTrusted(provider, claims) {
  return EMAIL_TRUST_RULES[provider](claims);
}

/** Converts Apple's form_post fields to the RFC 6749 response parameters that AppAuth reads. */
export function convertAppleResponse({ state, code, error }) {
  if (code) {
    return { state, code };
  }
  const isCancelled = error === "user_cancelled_authorize";
  return { state, error: isCancelled ? "access_denied" : "server_error" };
}
