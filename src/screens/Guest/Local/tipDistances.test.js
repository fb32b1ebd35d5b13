import { buildHostelProfile, buildTip } from "../../../../test/builders/local";
import { sortTipsByDistance } from "./tipDistances";

test("sorts the nearest tip first and a tip with no position last", () => {
  const tips = [
    buildTip({ id: "no-position", lat: null, lng: null }),
    buildTip({ id: "far", lat: -34.93, lng: -56.16 }),
    buildTip({ id: "near" }),
    buildTip({ id: "at-hostel", lat: -34.9061, lng: -56.2039 }),
  ];

  const sortedTips = sortTipsByDistance(tips, buildHostelProfile());

  expect(sortedTips.map((tip) => tip.id)).toEqual([
    "at-hostel",
    "near",
    "far",
    "no-position",
  ]);
});
