import { eq } from "drizzle-orm";
import { hostels } from "../../src/db/schema/hostels.js";
import { createHostel } from "../../test/factories/hostels.js";
import { uploadArt } from "./art.js";
import { TEST_LOGINS } from "./testLogins.js";

export const DEMO_TIMEZONE = "America/Montevideo";

const PROFILE = {
  name: "Harbour House",
  timezone: DEMO_TIMEZONE,
  currency: "USD",
  lat: -34.9061,
  lng: -56.2039,
  reviewUrl: "https://reviews.example/harbour-house",
  address: "Ituzaingó 1400, Ciudad Vieja, Montevideo",
  phone: "+598 2000 0000",
  contactEmail: "hello@harbourhouse.example",
  wifiName: "Harbour House Guests",
  wifiPassword: "mate-on-the-roof",
  houseGuideSections: [
    {
      title: "Breakfast",
      body: "Served in the kitchen from 08:00 to 10:00. Coffee and mate are free all day.",
    },
    {
      title: "Quiet hours",
      body: "From 23:00 to 08:00 in the dorms. The rooftop stays open until midnight.",
    },
    {
      title: "Lockers and luggage",
      body: "Every bed has a locker. Reception lends padlocks and stores bags on the day you leave.",
    },
    {
      title: "Kitchen",
      body: "Label your food with your name and leaving date. We clear the fridges on Mondays.",
    },
  ],
  terms: [
    "Bring the document you checked in with. Reception looks at it once when you collect your key.",
    "Dorms are quiet from 23:00 to 08:00. Visitors are welcome in the common room until 22:00.",
    "Smoking is allowed on the rooftop only. A lost key costs 10 US dollars.",
  ].join("\n\n"),
};

export async function seedHostel(server) {
  const hostel = await createHostel(server, {
    ...PROFILE,
    manager: TEST_LOGINS.manager,
  });
  const coverImageUrl = await uploadArt(hostel, "hostel-facade");
  await server.db
    .update(hostels)
    .set({ coverImageUrl })
    .where(eq(hostels.id, hostel.id));
  return hostel;
}
