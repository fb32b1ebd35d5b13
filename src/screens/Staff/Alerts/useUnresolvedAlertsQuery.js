import { useListAlertsQuery } from "@api";
import { useCurrentHostel } from "@hooks/useAccount";

export function useUnresolvedAlertsQuery() {
  return useListAlertsQuery({ hostelId: useCurrentHostel().id });
}
