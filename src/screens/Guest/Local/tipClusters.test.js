import { clusterTips } from "./tipClusters";

const BAKERY = { id: "bakery", position: { lat: -34.9, lng: -56.2 } };
// 55 m east of BAKERY.
const BAR = { id: "bar", position: { lat: -34.9, lng: -56.1994 } };

test("groups tips whose pins overlap", () => {
  expect(clusterTips([BAKERY, BAR], 14.5)).toMatchObject([
    { tips: [BAKERY, BAR], expansionZoom: 16 },
  ]);
});

test.each([16, 15.999])("splits the group at zoom %d", (zoom) => {
  expect(clusterTips([BAKERY, BAR], zoom)).toMatchObject([
    { tips: [BAKERY] },
    { tips: [BAR] },
  ]);
});

test("tips at one position have no expansionZoom", () => {
  const tips = [BAKERY, { ...BAKERY, id: "upstairs" }];

  expect(clusterTips(tips, 14.5)).toMatchObject([{ expansionZoom: null }]);
});
