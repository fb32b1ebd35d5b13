import { createSelector } from "@reduxjs/toolkit";
import { api } from "@api";

const selectMeQuery = api.endpoints.getMe.select();

/** @returns {import("@api/generated/schema").Me | undefined} */
export const selectMe = (state) =>
  state.session.token ? selectMeQuery(state).data : undefined;

export const selectStaffMemberships = createSelector(
  [selectMe],
  (me) => me?.memberships.filter(({ role }) => role !== "guest") ?? [],
);

/** The selected stay, else the active stay that arrives first, else the latest stay. */
export function selectActiveStay(state) {
  // Sorted by arrival, latest first.
  const stays = selectMe(state)?.stays ?? [];
  const selectedStay = stays.find(
    ({ id }) => id === state.session.selectedStayId,
  );
  return (
    selectedStay ??
    stays.findLast(({ accessStatus }) => accessStatus === "active") ??
    stays[0]
  );
}

export function selectStaffMembership(state) {
  const memberships = selectStaffMemberships(state);
  return (
    memberships.find(
      ({ hostelId }) => hostelId === state.session.selectedStaffHostelId,
    ) ?? memberships[0]
  );
}

/** @returns {"guest" | "staff"} Staff without an active stay start in staff mode. */
export function selectMode(state) {
  if (!selectStaffMembership(state)) {
    return "guest";
  }
  const defaultMode =
    selectActiveStay(state)?.accessStatus === "active" ? "guest" : "staff";
  return state.session.selectedMode ?? defaultMode;
}

export function selectCurrentHostel(state) {
  return selectMode(state) === "staff"
    ? selectStaffMembership(state).hostel
    : selectActiveStay(state)?.hostel;
}
