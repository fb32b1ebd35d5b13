import Compass from "lucide-react-native/icons/compass";
import Landmark from "lucide-react-native/icons/landmark";
import Martini from "lucide-react-native/icons/martini";
import Music from "lucide-react-native/icons/music";
import Utensils from "lucide-react-native/icons/utensils";

export const TIP_CATEGORY_ICONS = {
  food: Utensils,
  music: Music,
  nightlife: Martini,
  sights: Landmark,
  other: Compass,
};

export function listTipCategoryOptions(t) {
  return Object.entries(TIP_CATEGORY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`tip.categories.${value}`),
  }));
}
