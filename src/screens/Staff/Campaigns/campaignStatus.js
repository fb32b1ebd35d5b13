/** @returns {"scheduled" | "sending" | "sent" | "failed" | "withdrawn"} */
export function getDisplayStatus({ status, isSending, withdrawnAt }) {
  if (withdrawnAt) {
    return "withdrawn";
  }
  return isSending ? "sending" : status;
}
