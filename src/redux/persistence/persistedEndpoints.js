/**
 * The guest endpoints whose cache is stored for offline use. A name also covers its `Pages` variant.
 * AsyncStorage is not encrypted: never list an endpoint that returns a document number, a birth date or a photo.
 */
export const PERSISTED_ENDPOINTS = [
  "getMe",
  "getHostel",
  "listOffers",
  "listStayDeals",
  "listOrders",
  "getOrder",
  "listAnnouncements",
  "listFeedbackPrompts",
  "listFeedbackForms",
  "listTips",
  "listRequests",
  "listBookingNotes",
  "listActivities",
  "getThreadHistory",
  "getUnreadCounts",
  "listNotifications",
  "countUnreadNotifications",
];
