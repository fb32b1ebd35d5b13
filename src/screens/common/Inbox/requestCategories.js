import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import Info from "lucide-react-native/icons/info";
import Sparkles from "lucide-react-native/icons/sparkles";
import Wrench from "lucide-react-native/icons/wrench";

export const REQUEST_CATEGORY_ICONS = {
  housekeeping: Sparkles,
  maintenance: Wrench,
  info: Info,
  other: ConciergeBell,
};
