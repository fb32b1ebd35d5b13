import Star from "lucide-react-native/icons/star";
import TextAlignStart from "lucide-react-native/icons/text-align-start";

export const QUESTION_TYPE_PRESENTATIONS = {
  rating: { icon: Star, tone: "warning" },
  text: { icon: TextAlignStart, tone: "info" },
};
export const QUESTION_TYPES = Object.keys(QUESTION_TYPE_PRESENTATIONS);
