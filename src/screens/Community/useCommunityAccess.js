import { useSelector } from "react-redux";
import { selectThreadHistory } from "@api/chatEndpoints";
import {
  useActiveStay,
  useCurrentHostel,
  useMe,
  useMode,
} from "@hooks/useAccount";

export function useMustAcceptRules() {
  const { user } = useMe();
  return useMode() === "guest" && !user.communityRulesAccepted;
}

/** False for a guest whose stay has ended, to whom the community is read-only. */
export function useCanParticipate() {
  const stay = useActiveStay();
  return useMode() === "staff" || stay?.accessStatus === "active";
}

export function useIsMuted() {
  const hostelId = useCurrentHostel().id;
  return useSelector(
    (state) =>
      selectThreadHistory(state, hostelId)?.postRestriction === "USER_MUTED",
  );
}
