import { useActiveStay, useMe, useMode } from "@hooks/useAccount";

export function useMustAcceptRules() {
  const { user } = useMe();
  return useMode() === "guest" && !user.communityRulesAccepted;
}

/** False for a guest whose stay has ended, to whom the community is read-only. */
export function useCanParticipate() {
  const stay = useActiveStay();
  return useMode() === "staff" || stay?.accessStatus === "active";
}
