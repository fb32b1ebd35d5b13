export const REQUEST_STATUS_TONES = {
  open: "warning",
  claimed: "info",
  resolved: "success",
};
