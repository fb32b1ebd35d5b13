import BookOpen from "lucide-react-native/icons/book-open";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import House from "lucide-react-native/icons/house";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import Star from "lucide-react-native/icons/star";
import Users from "lucide-react-native/icons/users";
import routeNames from "@utils/routeNames";

export const SETUP_STEPS = {
  profile: { icon: House, routeName: routeNames.hostelProfileEditor },
  bookings: { icon: CalendarDays, routeName: routeNames.bookingImport },
  houseGuide: { icon: BookOpen, routeName: routeNames.houseGuideEditor },
  team: { icon: Users, routeName: routeNames.newInvite },
  reviewUrl: { icon: Star, routeName: routeNames.reviewUrlEditor },
  poster: { icon: QrCodeIcon, routeName: routeNames.poster },
};

export const isStepPending = (step) => !step.isCompleted && !step.isSkipped;
