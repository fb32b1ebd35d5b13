/** @returns {"notOpen" | "open" | "submitted" | "rejected" | "confirmed" | "closed"} */
export function getCheckInStage(
  { checkIn, isCheckInOpen, checkInOpensOn },
  today,
) {
  if (checkIn?.status === "submitted" || checkIn?.status === "confirmed") {
    return checkIn.status;
  }
  if (isCheckInOpen) {
    return checkIn ? "rejected" : "open";
  }
  return today <= checkInOpensOn ? "notOpen" : "closed";
}

/** A correction has its own key, so that an older draft does not replace the submitted answers. */
export const getCheckInDraftKey = (stay) =>
  `checkIn:${stay.checkIn?.id ?? stay.id}`;
