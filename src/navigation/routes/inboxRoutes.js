import MessageCircle from "lucide-react-native/icons/message-circle";
import InboxBadge from "@screens/Guest/Inbox/InboxBadge";
import StaffInboxBadge from "@screens/Staff/Inbox/StaffInboxBadge";
import routeNames from "@utils/routeNames";

export const inboxRoutes = [
  {
    name: routeNames.inbox,
    access: "guest",
    tab: { icon: MessageCircle, labelKey: "inbox.title", Badge: InboxBadge },
    getComponent: () => require("@screens/Guest/Inbox/InboxScreen").default,
  },
  {
    name: routeNames.newRequest,
    access: "activeGuest",
    getComponent: () =>
      require("@screens/Guest/Inbox/NewRequestScreen").default,
  },
  {
    name: routeNames.requestDetail,
    access: "guest",
    getComponent: () =>
      require("@screens/Guest/Inbox/RequestDetailScreen").default,
  },
  {
    name: routeNames.staffInbox,
    access: "staff",
    tab: {
      icon: MessageCircle,
      labelKey: "inbox.title",
      Badge: StaffInboxBadge,
    },
    getComponent: () =>
      require("@screens/Staff/Inbox/StaffInboxScreen").default,
  },
  {
    name: routeNames.staffRequestDetail,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/Inbox/StaffRequestDetailScreen").default,
  },
  {
    name: routeNames.staffChat,
    access: "staff",
    getComponent: () => require("@screens/Staff/Inbox/StaffChatScreen").default,
  },
  {
    name: routeNames.guestPicker,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/Inbox/GuestPickerScreen").default,
  },
  {
    name: routeNames.bookingNotes,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/Inbox/BookingNotesScreen").default,
  },
  {
    name: routeNames.replyTemplateList,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/Inbox/ReplyTemplateListScreen").default,
  },
];
