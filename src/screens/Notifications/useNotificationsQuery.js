import { api } from "@api";
import { usePagedQuery } from "@hooks/usePagedQuery";

export function useNotificationsQuery(options) {
  return usePagedQuery(api.endpoints.listNotificationsPages, {}, options);
}
