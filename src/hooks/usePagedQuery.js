import { useMemo } from "react";

/**
 * Runs a generated `…Pages` endpoint for QueryList. `currentData.items` holds the items of every loaded page.
 * @example usePagedQuery(api.endpoints.listBookingsPages, { hostelId })
 */
export function usePagedQuery(endpoint, queryArguments, options) {
  const query = endpoint.useInfiniteQuery(queryArguments, options);
  const pages = query.currentData?.pages;
  const currentData = useMemo(
    () => pages && { ...pages[0], items: pages.flatMap((page) => page.items) },
    [pages],
  );

  return { ...query, currentData };
}
