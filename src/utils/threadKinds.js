/** The other kinds, staff and request, are private to a stay. */
export function isCommunityThread({ kind }) {
  return kind === "hostel" || kind === "activity";
}
