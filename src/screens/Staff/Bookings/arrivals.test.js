import { sortArrivals } from "./arrivals";

test("sorts by arrival time, with unknown times and then arrived bookings last", () => {
  const bookings = [
    {
      surname: "Becker",
      status: "in_house",
      guests: [{ arrivalTime: "09:00" }],
    },
    { surname: "Díaz", status: "confirmed", guests: [] },
    {
      surname: "Nair",
      status: "confirmed",
      guests: [{ arrivalTime: "18:00" }],
    },
    { surname: "Seo", status: "confirmed", guests: [{ arrivalTime: "14:00" }] },
  ];

  const surnames = sortArrivals(bookings).map(({ surname }) => surname);

  expect(surnames).toEqual(["Seo", "Nair", "Díaz", "Becker"]);
});
