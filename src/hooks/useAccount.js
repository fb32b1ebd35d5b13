import { useSelector } from "react-redux";
import {
  selectActiveStay,
  selectCurrentHostel,
  selectMe,
  selectMode,
  selectStaffMembership,
} from "@redux/accountSelectors";

// A route's `access` guarantees that the values its screen reads here are defined.

/** @returns {import("@api/generated/schema").Me} */
export const useMe = () => useSelector(selectMe);

/** @returns {"guest" | "staff"} */
export const useMode = () => useSelector(selectMode);

/** @returns {import("@api/generated/schema").Stay} The stay that guest mode shows. */
export const useActiveStay = () => useSelector(selectActiveStay);

/** @returns {import("@api/generated/schema").Membership} The membership that staff mode shows. */
export const useStaffMembership = () => useSelector(selectStaffMembership);

/** @returns {import("@api/generated/schema").HostelSummary} The hostel of the current mode. */
export const useCurrentHostel = () => useSelector(selectCurrentHostel);
