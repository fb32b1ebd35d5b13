import { api, useGetActivityQuery } from "@api";
import { useCurrentHostel } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";

/** Returns the query of one activity. A listed activity comes from the cached list, which also works offline. */
export function useActivityQuery(activityId, listOptions) {
  const listQuery = usePagedQuery(
    api.endpoints.listActivitiesPages,
    { hostelId: useCurrentHostel().id },
    listOptions,
  );
  const listedActivity = listQuery.currentData?.items.find(
    ({ id }) => id === activityId,
  );
  const activityQuery = useGetActivityQuery(
    { id: activityId },
    { skip: listQuery.isLoading || Boolean(listedActivity) },
  );

  return listedActivity
    ? { ...listQuery, currentData: listedActivity }
    : activityQuery;
}
