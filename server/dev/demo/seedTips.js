import { createTip } from "../../test/factories/tips.js";
import { uploadArt } from "./art.js";

// A tip without `artName` shows its category's default picture.
const TIPS = [
  {
    category: "food",
    title: "Corner coffee bar",
    body: "Best cortado near us. Ask for a warm medialuna too.\n\nThe window seats have sockets, and nobody minds if you stay all morning.",
    openingNotes: "Monday to Saturday, 07:30 to 19:00",
    lat: -34.90754,
    lng: -56.20157,
    artName: "coffee-shop",
  },
  {
    category: "sights",
    title: "Plaza Independencia",
    body: "Palm trees, fountains and the old city gate. Start here.\n\nThe tower on the far corner is Palacio Salvo. Take the tour to the top for the best view of the bay.",
    openingNotes: "Open all day",
    lat: -34.9065,
    lng: -56.19976,
    artName: "city-park",
  },
  {
    category: "music",
    title: "Basement tango night",
    body: "Local players every Thursday. Free before 21:00.\n\nLook for the green door on Plaza Zabala. Beginners get a lesson in the first hour.",
    openingNotes: "Thursdays from 20:00",
    lat: -34.90767,
    lng: -56.20817,
  },
  {
    category: "nightlife",
    title: "Wharf rooftop",
    body: "Happy hour until 19:00, with the sunset thrown in.\n\nBring a jacket: the wind picks up after dark.",
    openingNotes: "Wednesday to Sunday, 17:00 to 02:00",
    lat: -34.9097,
    lng: -56.20217,
  },
  {
    category: "food",
    title: "Mercado del Puerto",
    body: "Wood-fired grills under an iron roof. Sit at the counter and share a parrillada.",
    openingNotes: "Every day, lunch only",
    lat: -34.9057,
    lng: -56.21173,
    artName: "breakfast",
  },
  {
    category: "food",
    title: "Night market",
    body: "Forty stalls, most plates under $12. Go hungry.",
    openingNotes: "Fridays and Saturdays, 18:00 to midnight",
    lat: -34.88693,
    lng: -56.18336,
  },
  {
    category: "sights",
    title: "Punta Carretas lighthouse",
    body: "Follow the waterfront to the city's southern tip, and climb up an hour before sunset.",
    lat: -34.93524,
    lng: -56.16054,
  },
  {
    category: "other",
    title: "Getting around",
    body: "The waterfront is flat and made for bikes. For the bus, keep small notes: drivers rarely have change.",
    lat: null,
    lng: null,
  },
];

export async function seedTips({ hostel }) {
  for (const { artName, openingNotes = null, ...fields } of TIPS) {
    const imageUrl = artName ? await uploadArt(hostel, artName) : null;
    await createTip(hostel, { ...fields, openingNotes, imageUrl });
  }
}
