import { HOSTEL } from "./account";

export function buildHostelProfile(fields) {
  return {
    ...HOSTEL,
    lat: -34.9061,
    lng: -56.2039,
    address: null,
    phone: null,
    contactEmail: null,
    checkInTime: "14:00",
    checkOutTime: "11:00",
    hasWifi: false,
    wifiName: null,
    wifiPassword: null,
    houseGuideSections: [],
    terms: null,
    ...fields,
  };
}

/** The default tip is 380 m from the default hostel. */
export function buildTip(fields) {
  return {
    id: "tip-1",
    hostelId: HOSTEL.id,
    category: "sights",
    title: "Plaza Independencia",
    body: "Palm trees and fountains.",
    openingNotes: "Open all day",
    imageUrl: null,
    lat: -34.9065,
    lng: -56.19976,
    ...fields,
  };
}
