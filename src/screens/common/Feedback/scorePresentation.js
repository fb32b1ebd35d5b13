import Angry from "lucide-react-native/icons/angry";
import Frown from "lucide-react-native/icons/frown";
import Laugh from "lucide-react-native/icons/laugh";
import Meh from "lucide-react-native/icons/meh";
import Smile from "lucide-react-native/icons/smile";

export const SCORES = [1, 2, 3, 4, 5];
export const MAX_SCORE = 5;
export const MIN_GOOD_SCORE = 4;

export const SCORE_PRESENTATIONS = {
  1: { icon: Angry, tone: "error" },
  2: { icon: Frown, tone: "error" },
  3: { icon: Meh, tone: "warning" },
  4: { icon: Smile, tone: "success" },
  5: { icon: Laugh, tone: "success" },
};
