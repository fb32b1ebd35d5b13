import MapPin from "lucide-react-native/icons/map-pin";
import routeNames from "@utils/routeNames";

export const localRoutes = [
  {
    name: routeNames.local,
    access: "activeGuest",
    tab: { icon: MapPin, labelKey: "local.title" },
    getComponent: () => require("@screens/Guest/Local/LocalScreen").default,
  },
  {
    name: routeNames.tipDetail,
    access: "activeGuest",
    getComponent: () => require("@screens/Guest/Local/TipDetailScreen").default,
  },
  {
    name: routeNames.houseGuide,
    access: "activeGuest",
    getComponent: () =>
      require("@screens/Guest/HouseGuide/HouseGuideScreen").default,
  },
  {
    name: routeNames.managedTipList,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Tips/ManagedTipListScreen").default,
  },
  {
    name: routeNames.tipEditor,
    access: "manager",
    getComponent: () => require("@screens/Staff/Tips/TipEditorScreen").default,
  },
];
