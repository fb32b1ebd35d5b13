import House from "lucide-react-native/icons/house";
import IdCard from "lucide-react-native/icons/id-card";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import OpenAlertBadge from "@screens/Staff/Alerts/OpenAlertBadge";
import PendingCheckInBadge from "@screens/Staff/CheckIns/PendingCheckInBadge";
import routeNames from "@utils/routeNames";

export const arrivalRoutes = [
  {
    name: routeNames.joinStay,
    access: "account",
    getComponent: () =>
      require("@screens/Guest/JoinStay/JoinStayScreen").default,
  },
  {
    name: routeNames.joinQrScanner,
    access: "account",
    getComponent: () =>
      require("@screens/Guest/JoinStay/JoinQrScannerScreen").default,
  },
  {
    name: routeNames.joinQr,
    access: "account",
    getComponent: () => require("@screens/common/JoinQrScreen").default,
  },
  {
    name: routeNames.home,
    access: "guest",
    tab: { icon: House, labelKey: "home.tab" },
    getComponent: () => require("@screens/Guest/Home/HomeScreen").default,
  },
  {
    name: routeNames.checkIn,
    access: "activeGuest",
    getComponent: () => require("@screens/Guest/CheckIn/CheckInScreen").default,
  },
  {
    name: routeNames.dashboard,
    access: "staff",
    tab: {
      icon: LayoutDashboard,
      labelKey: "dashboard.title",
      Badge: OpenAlertBadge,
    },
    getComponent: () =>
      require("@screens/Staff/Dashboard/DashboardScreen").default,
  },
  {
    name: routeNames.checkInList,
    access: "staff",
    tab: {
      icon: IdCard,
      labelKey: "checkInList.title",
      Badge: PendingCheckInBadge,
    },
    getComponent: () =>
      require("@screens/Staff/CheckIns/CheckInListScreen").default,
  },
  {
    name: routeNames.checkInReview,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/CheckIns/CheckInReviewScreen").default,
  },
  {
    name: routeNames.checkInQrScanner,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/CheckIns/CheckInQrScannerScreen").default,
  },
  {
    name: routeNames.guestDetail,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/Guests/GuestDetailScreen").default,
  },
  {
    name: routeNames.bookingList,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/Bookings/BookingListScreen").default,
  },
  {
    name: routeNames.bookingDetail,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/Bookings/BookingDetailScreen").default,
  },
  {
    name: routeNames.bookingEditor,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/Bookings/BookingEditorScreen").default,
  },
  {
    name: routeNames.manualBooking,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/Bookings/ManualBookingScreen").default,
  },
  {
    name: routeNames.pmsSyncList,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/PmsSync/PmsSyncListScreen").default,
  },
];
