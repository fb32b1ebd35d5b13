import { foldKeyword } from "./text.rules.js";

const WORDS_BY_STATUS = {
  confirmed: [
    "confirmed",
    "not confirmed",
    "optional",
    "new",
    "ok",
    "booked",
    "reserved",
    "modified",
    "confirmada",
    "confirmado",
    "confirmé",
    "confirmée",
    "bestätigt",
  ],
  in_house: [
    "checked in",
    "started",
    "in house",
    "arrived",
    "hospedado",
    "eingecheckt",
  ],
  checked_out: ["checked out", "processed", "departed", "ausgecheckt"],
  cancelled: ["no show", "anulada", "annulé", "annulée", "storniert"],
};

const STATUSES_BY_KEYWORD = new Map(
  Object.entries(WORDS_BY_STATUS).flatMap(([status, words]) =>
    words.map((word) => [foldKeyword(word), status]),
  ),
);

/** Returns the booking status that `text` stands for, or null for an unknown word. */
export function parseStatus(text) {
  const keyword = foldKeyword(text);
  if (keyword.startsWith("cancel")) {
    return "cancelled";
  }
  return STATUSES_BY_KEYWORD.get(keyword) ?? null;
}
