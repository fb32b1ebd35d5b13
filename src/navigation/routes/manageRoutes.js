import Settings2 from "lucide-react-native/icons/settings-2";
import routeNames from "@utils/routeNames";

export const manageRoutes = [
  {
    name: routeNames.manage,
    access: "staff",
    tab: { icon: Settings2, labelKey: "manage.title" },
    getComponent: () => require("@screens/Staff/Manage/ManageScreen").default,
  },
];
