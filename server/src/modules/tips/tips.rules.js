import { ConflictError, FieldError } from "../../http/errors.js";

// The app loads all of a hostel's tips as one page, keeps them offline and draws a view for each pin.
const MAX_TIP_COUNT = 100;

export function assertBelowTipLimit({ hostelId, tipCount }) {
  if (tipCount >= MAX_TIP_COUNT) {
    throw new ConflictError(
      "TIP_LIMIT_REACHED",
      `hostelId=${hostelId} reached maxTipCount=${MAX_TIP_COUNT}`,
      { maxTipCount: MAX_TIP_COUNT },
    );
  }
}

export function assertCompletePosition({ lat = null, lng = null }) {
  if ((lat === null) !== (lng === null)) {
    throw new FieldError(
      lat === null ? "lat" : "lng",
      "REQUIRED",
      `lat=${lat} and lng=${lng} must both be numbers or both be null`,
    );
  }
}
