import { useGetStaffInboxCountsQuery } from "@api";
import { useCurrentHostel } from "@hooks/useAccount";

/** @returns {import("@api/generated/schema").StaffInboxCounts | undefined} */
export function useStaffInboxCounts() {
  return useGetStaffInboxCountsQuery({ hostelId: useCurrentHostel().id })
    .currentData;
}
