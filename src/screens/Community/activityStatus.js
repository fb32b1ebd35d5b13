/** False once the activity is cancelled or removed. */
export function isActivityOpen({ status }) {
  return status === "scheduled" || status === "started";
}
