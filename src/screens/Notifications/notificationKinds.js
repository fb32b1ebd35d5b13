import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageCircle from "lucide-react-native/icons/message-circle";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

/** An urgent kind pops up over other apps on Android. */
export const NOTIFICATION_KINDS = {
  stay: { icon: BedDouble, tone: "info", isUrgent: true },
  message: { icon: MessageCircle, tone: "info", isUrgent: true },
  order: { icon: ReceiptText, tone: "success", isUrgent: false },
  activity: { icon: CalendarDays, tone: "info", isUrgent: true },
  campaign: { icon: Megaphone, tone: "warning", isUrgent: false },
  staff_task: { icon: ConciergeBell, tone: "info", isUrgent: true },
  alert: { icon: TriangleAlert, tone: "error", isUrgent: true },
};
