import { selectPersistedQueries } from "./apiCacheTransform";

const buildQuery = (endpointName, fields) => ({
  endpointName,
  status: "fulfilled",
  data: {},
  fulfilledTimeStamp: 1,
  ...fields,
});

test("omits an endpoint that is not listed", () => {
  expect(selectPersistedQueries({ checkIn: buildQuery("getCheckIn") })).toEqual(
    {},
  );
});

test("stores a refetching entry as fulfilled", () => {
  expect(
    selectPersistedQueries({ me: buildQuery("getMe", { status: "pending" }) })
      .me.status,
  ).toBe("fulfilled");
});

test("past the size limit it keeps the account and the newest entries", () => {
  const data = "x".repeat(300_000);
  const queries = {
    me: buildQuery("getMe"),
    older: buildQuery("getHostel", { data, fulfilledTimeStamp: 2 }),
    newer: buildQuery("getHostel", { data, fulfilledTimeStamp: 3 }),
  };

  expect(Object.keys(selectPersistedQueries(queries))).toEqual(["me", "newer"]);
});

test("omits a notification list that holds a staff notification", () => {
  const pages = [
    { items: [{ isStaffOnly: false }] },
    { items: [{ isStaffOnly: true }] },
  ];
  const list = buildQuery("listNotificationsPages", { data: { pages } });

  expect(selectPersistedQueries({ list })).toEqual({});
});
