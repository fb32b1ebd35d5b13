import { createApi } from "@reduxjs/toolkit/query/react";
import { REHYDRATE } from "redux-persist";
import storageKeys from "@utils/storageKeys";
import { sendApiRequest } from "./baseQuery";

const CACHE_LIFETIME_SECONDS = 14 * 24 * 60 * 60;

/** A screen opens from the cache at once, and its queries refetch in the background. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) =>
    action.type === REHYDRATE && action.key === storageKeys.apiCache
      ? action.payload
      : undefined,
  endpoints: () => ({}),
});
