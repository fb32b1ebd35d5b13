import { createTransform } from "redux-persist";
import { PERSISTED_ENDPOINTS } from "./persistedEndpoints";

// Android reads at most 2 MB from one AsyncStorage row, and a character takes up to 3 bytes.
const MAX_CACHE_CHARACTERS = 500_000;

/** A thread as staff see it, and a staff notification, hold other people's private messages. */
function hasStaffData({ isStaffView, items = [], pages = [] }) {
  return (
    isStaffView ||
    items.some((item) => item.isStaffOnly) ||
    pages.some(hasStaffData)
  );
}

function isPersistedQuery({ endpointName, data }) {
  return (
    data !== undefined &&
    !hasStaffData(data) &&
    PERSISTED_ENDPOINTS.includes(endpointName.replace(/Pages$/, ""))
  );
}

/** No screen opens without getMe. After it, the most recently loaded entries come first. */
function getPriority(query) {
  return query.endpointName === "getMe"
    ? Number.MAX_SAFE_INTEGER
    : query.fulfilledTimeStamp;
}

export function selectPersistedQueries(queries) {
  const entries = Object.entries(queries)
    .filter(([, query]) => isPersistedQuery(query))
    .sort(([, first], [, second]) => getPriority(second) - getPriority(first));

  const persistedQueries = {};
  let characterCount = 0;
  for (const [cacheKey, query] of entries) {
    const entryLength = JSON.stringify(query).length;
    if (characterCount + entryLength <= MAX_CACHE_CHARACTERS) {
      characterCount += entryLength;
      // RTK Query does not restore an entry that was refetching when it was stored.
      persistedQueries[cacheKey] = {
        ...query,
        status: "fulfilled",
        error: undefined,
      };
    }
  }
  return persistedQueries;
}

// Rehydration reads `mutations` and `provided`, so they are stored empty. Mutations hold form input.
export const apiCacheTransform = createTransform(
  (substate, key) =>
    key === "queries" ? selectPersistedQueries(substate) : {},
  null,
);
