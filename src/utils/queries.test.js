import { omitUnconfirmedData } from "./queries";

test.each([
  ["is refetching", { isFetching: true, isError: false }],
  ["has failed", { isFetching: false, isError: true }],
])("omits the cached data of a query that %s", (description, status) => {
  expect(
    omitUnconfirmedData({ ...status, currentData: [] }).currentData,
  ).toBeUndefined();
});

test("keeps the data that the server has confirmed", () => {
  const query = { isFetching: false, isError: false, currentData: [] };

  expect(omitUnconfirmedData(query).currentData).toEqual([]);
});
