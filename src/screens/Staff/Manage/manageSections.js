import { t } from "i18next";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageSquareHeart from "lucide-react-native/icons/message-square-heart";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Settings from "lucide-react-native/icons/settings";
import { formatLocalDateTime } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";

function describeInsights({ feedback: { averageScore } }) {
  return averageScore === null
    ? t("manage.insightsEmpty")
    : t("manage.insightsSummary", { averageScore });
}

function describeContent({ contentCounts }) {
  return joinDetails(
    Object.entries(contentCounts).map(([kind, count]) =>
      t(`manage.contentCounts.${kind}`, { count }),
    ),
  );
}

function describeCampaigns(
  { campaigns: { scheduledCount, nextSendAt } },
  timezone,
) {
  return nextSendAt
    ? t("manage.campaignsSummary", {
        count: scheduledCount,
        time: formatLocalDateTime(nextSendAt, timezone),
      })
    : t("manage.campaignsEmpty");
}

function describeOrders({ todayOrderCount: count }) {
  return count > 0
    ? t("manage.ordersSummary", { count })
    : t("manage.ordersEmpty");
}

function describeBookings({ lastImportedAt }, timezone) {
  return lastImportedAt
    ? t("manage.bookingsSummary", {
        time: formatLocalDateTime(lastImportedAt, timezone),
      })
    : t("manage.bookingsEmpty");
}

function describeFeedback({ feedback: { responseCount: count } }) {
  return count > 0
    ? t("manage.feedbackSummary", { count })
    : t("manage.feedbackEmpty");
}

const SECTIONS = [
  {
    name: "insights",
    icon: ChartColumn,
    routeName: routeNames.insights,
    getSubtitle: describeInsights,
  },
  {
    name: "content",
    icon: LayoutGrid,
    routeName: routeNames.content,
    getSubtitle: describeContent,
  },
  {
    name: "campaigns",
    icon: Megaphone,
    routeName: routeNames.campaignList,
    getSubtitle: describeCampaigns,
  },
  {
    name: "orders",
    icon: ReceiptText,
    routeName: routeNames.staffOrderList,
    getSubtitle: describeOrders,
    isOpenToStaff: true,
  },
  {
    name: "bookings",
    icon: CalendarDays,
    routeName: routeNames.bookingList,
    getSubtitle: describeBookings,
    isOpenToStaff: true,
  },
  {
    name: "feedback",
    icon: MessageSquareHeart,
    routeName: routeNames.feedbackResponseList,
    getSubtitle: describeFeedback,
    isOpenToStaff: true,
  },
  {
    name: "settings",
    icon: Settings,
    routeName: routeNames.settings,
    getSubtitle: () => t("manage.settingsSummary"),
  },
];

/** Each section's `getSubtitle` takes the ManageSummary and the hostel's time zone. */
export function listManageSections(role) {
  return SECTIONS.filter(
    ({ isOpenToStaff }) => isOpenToStaff || role === "manager",
  );
}
