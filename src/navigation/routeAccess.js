import {
  selectActiveStay,
  selectCurrentHostel,
  selectMe,
  selectMode,
  selectStaffMembership,
} from "@redux/accountSelectors";
import { selectToken } from "@redux/slices/sessionSlice";

const hasAccount = (state) => Boolean(selectMe(state)?.user.displayName);
const isGuest = (state) =>
  hasAccount(state) &&
  selectMode(state) === "guest" &&
  Boolean(selectActiveStay(state));
const isStaff = (state) => hasAccount(state) && selectMode(state) === "staff";

/** A route exists only while the condition that its `access` names holds. */
const ACCESS_CONDITIONS = {
  firstLaunch: (state) =>
    !selectToken(state) && !state.preferences.hasCompletedOnboarding,
  signedOut: (state) => !selectToken(state),
  accountLoading: (state) => Boolean(selectToken(state)) && !selectMe(state),
  unnamedAccount: (state) => selectMe(state)?.user.displayName === "",
  account: hasAccount,
  guestOrStaff: (state) => isGuest(state) || isStaff(state),
  guest: isGuest,
  uncancelledGuest: (state) =>
    isGuest(state) && selectActiveStay(state).accessStatus !== "cancelled",
  activeGuest: (state) =>
    isGuest(state) && selectActiveStay(state).accessStatus === "active",
  staff: isStaff,
  manager: (state) =>
    isStaff(state) && selectStaffMembership(state).role === "manager",
};

export function selectGrantedAccess(state) {
  return Object.keys(ACCESS_CONDITIONS).filter((access) =>
    ACCESS_CONDITIONS[access](state),
  );
}

/** Changes with the user, mode, hostel or stay. A change closes every open screen. */
export function selectNavigationKey(state) {
  const mode = selectMode(state);
  const stayId = mode === "guest" ? selectActiveStay(state)?.id : null;
  return [
    state.session.userId,
    mode,
    selectCurrentHostel(state)?.id,
    stayId,
  ].join(":");
}
