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

export const getCheckInDraftKey = (stayId) => `checkIn:${stayId}`;
