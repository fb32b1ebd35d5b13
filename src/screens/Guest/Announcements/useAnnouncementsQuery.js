import { api } from "@api";
import { useActiveStay } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";

export function useAnnouncementsQuery() {
  return usePagedQuery(api.endpoints.listAnnouncementsPages, {
    stayId: useActiveStay().id,
  });
}
