import BedDouble from "lucide-react-native/icons/bed-double";
import Luggage from "lucide-react-native/icons/luggage";

export const TRIGGER_ICONS = { mid_stay: BedDouble, checkout: Luggage };
export const FEEDBACK_TRIGGERS = Object.keys(TRIGGER_ICONS);
