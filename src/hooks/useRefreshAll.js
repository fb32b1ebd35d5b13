import { useDispatch } from "react-redux";
import { addTagTypes as ALL_TAGS, api } from "@api";

/** Returns an `onRefresh` that refetches every query in use. For screens whose sections run their own queries. */
export function useRefreshAll() {
  const dispatch = useDispatch();

  return async () => {
    dispatch(api.util.invalidateTags(ALL_TAGS));
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
