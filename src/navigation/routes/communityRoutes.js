import Users from "lucide-react-native/icons/users";
import CommunityBadge from "@screens/Community/CommunityBadge";
import OpenReportBadge from "@screens/Staff/Moderation/OpenReportBadge";
import routeNames from "@utils/routeNames";

export const communityRoutes = [
  {
    name: routeNames.community,
    access: "uncancelledGuest",
    tab: { icon: Users, labelKey: "community.title", Badge: CommunityBadge },
    getComponent: () => require("@screens/Community/CommunityScreen").default,
  },
  {
    name: routeNames.staffCommunity,
    access: "staff",
    tab: { icon: Users, labelKey: "community.title", Badge: OpenReportBadge },
    getComponent: () =>
      require("@screens/Staff/Moderation/StaffCommunityScreen").default,
  },
  {
    name: routeNames.newActivity,
    access: "guestOrStaff",
    getComponent: () => require("@screens/Community/NewActivityScreen").default,
  },
  {
    name: routeNames.activityDetail,
    access: "guestOrStaff",
    getComponent: () =>
      require("@screens/Community/ActivityDetailScreen").default,
  },
  {
    name: routeNames.activityChat,
    access: "guestOrStaff",
    getComponent: () =>
      require("@screens/Community/ActivityChatScreen").default,
  },
  {
    name: routeNames.reportList,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/Moderation/ReportListScreen").default,
  },
  {
    name: routeNames.mutedGuestList,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/Moderation/MutedGuestListScreen").default,
  },
];
