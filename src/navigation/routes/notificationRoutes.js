import routeNames from "@utils/routeNames";

export const notificationRoutes = [
  {
    name: routeNames.notificationList,
    access: "account",
    getComponent: () =>
      require("@screens/Notifications/NotificationListScreen").default,
  },
  {
    name: routeNames.notificationPermission,
    access: "guestOrStaff",
    getComponent: () =>
      require("@screens/Notifications/NotificationPermissionScreen").default,
  },
  {
    name: routeNames.notificationPreferences,
    access: "account",
    getComponent: () =>
      require("@screens/Notifications/NotificationPreferencesScreen").default,
  },
  {
    name: routeNames.announcementList,
    access: "activeGuest",
    getComponent: () =>
      require("@screens/Guest/Announcements/AnnouncementListScreen").default,
  },
  {
    name: routeNames.campaignList,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Campaigns/CampaignListScreen").default,
  },
  {
    name: routeNames.campaignEditor,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Campaigns/CampaignEditorScreen").default,
  },
  {
    name: routeNames.campaignDetail,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Campaigns/CampaignDetailScreen").default,
  },
];
