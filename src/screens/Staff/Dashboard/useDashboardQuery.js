import { useGetDashboardQuery } from "@api";
import { useCurrentHostel } from "@hooks/useAccount";

export function useDashboardQuery() {
  return useGetDashboardQuery({ hostelId: useCurrentHostel().id });
}
