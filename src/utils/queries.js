/** Hides the cached data of `query` until the server has answered. A cache cannot show that a record does not exist. */
export function omitUnconfirmedData(query) {
  const isConfirmed = !query.isFetching && !query.isError;
  return isConfirmed ? query : { ...query, currentData: undefined };
}
