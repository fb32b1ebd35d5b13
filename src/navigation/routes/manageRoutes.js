import Settings2 from "lucide-react-native/icons/settings-2";
import routeNames from "@utils/routeNames";

export const manageRoutes = [
  {
    name: routeNames.manage,
    access: "staff",
    tab: { icon: Settings2, labelKey: "manage.title" },
    getComponent: () => require("@screens/Staff/Manage/ManageScreen").default,
  },
  {
    name: routeNames.setupChecklist,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Manage/Setup/SetupChecklistScreen").default,
  },
  {
    name: routeNames.settings,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Manage/Settings/SettingsScreen").default,
  },
  {
    name: routeNames.hostelProfileEditor,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Manage/Settings/HostelProfileEditorScreen")
        .default,
  },
  {
    name: routeNames.houseGuideEditor,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Manage/Settings/HouseGuideEditorScreen").default,
  },
  {
    name: routeNames.reviewUrlEditor,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Manage/Settings/ReviewUrlEditorScreen").default,
  },
  {
    name: routeNames.poster,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/Manage/Settings/PosterScreen").default,
  },
  {
    name: routeNames.pmsConnection,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Manage/PmsConnection/PmsConnectionScreen")
        .default,
  },
  {
    name: routeNames.team,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Manage/Team/TeamScreen").default,
  },
  {
    name: routeNames.newInvite,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Manage/Team/NewInviteScreen").default,
  },
  {
    name: routeNames.bookingImport,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Manage/BookingImport/BookingImportScreen")
        .default,
  },
];
