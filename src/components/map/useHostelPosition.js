import { useMemo } from "react";
import { useGetHostelQuery } from "@api";
import { useCurrentHostel } from "@hooks/useAccount";

/** Returns null until the hostel has loaded. The object changes only when the hostel moves. */
export function useHostelPosition() {
  const hostelQuery = useGetHostelQuery({ id: useCurrentHostel().id });
  const { lat, lng } = hostelQuery.currentData ?? {};

  return useMemo(() => (lat === undefined ? null : { lat, lng }), [lat, lng]);
}
