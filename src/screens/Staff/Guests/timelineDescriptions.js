import { t } from "i18next";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import Gift from "lucide-react-native/icons/gift";
import IdCard from "lucide-react-native/icons/id-card";
import MessageCircle from "lucide-react-native/icons/message-circle";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Smartphone from "lucide-react-native/icons/smartphone";
import Ticket from "lucide-react-native/icons/ticket";
import { SCORE_PRESENTATIONS } from "@screens/common/Feedback/scorePresentation";
import { formatMoney } from "@utils/money";
import routeNames from "@utils/routeNames";
import { getFirstName } from "@utils/text";

const CHECK_IN_TONES = {
  submitted: "warning",
  confirmed: "success",
  rejected: "error",
};

const formatQuote = (text) => text && t("feedback.quote", { text });

// `values` holds the event's text and actor for interpolation.
const DESCRIBERS = {
  joined: () => ({
    icon: Smartphone,
    tone: "neutral",
    title: t("guestTimeline.joined"),
  }),

  checkIn: ({ event }) => ({
    icon: IdCard,
    tone: CHECK_IN_TONES[event.status],
    title: t(`guestTimeline.checkIn.${event.status}`),
    route: { name: routeNames.checkInReview, params: { checkInId: event.id } },
  }),

  order: ({ event, values }) => ({
    icon: Ticket,
    title: t(`guestTimeline.order.${event.status}`, {
      ...values,
      amount: formatMoney(event),
      context: event.amountMinor === 0 ? "free" : undefined,
    }),
    route: { name: routeNames.staffOrderDetail, params: { orderId: event.id } },
  }),

  request: ({ event, values }) => ({
    icon: ConciergeBell,
    title: t("guestTimeline.request.title", values),
    detail: t(`guestTimeline.request.${event.status}`, values),
    route: {
      name: routeNames.staffRequestDetail,
      params: { requestId: event.id },
    },
  }),

  feedback: ({ event }) => ({
    ...SCORE_PRESENTATIONS[event.score],
    title: t(`guestTimeline.feedback.${event.trigger}`, { score: event.score }),
    detail: formatQuote(event.text),
    route: {
      name: routeNames.feedbackResponseDetail,
      params: { responseId: event.id },
    },
  }),

  note: ({ stay, values }) => ({
    icon: NotebookPen,
    title: t("guestTimeline.note", values),
    detail: values.name,
    route: {
      name: routeNames.bookingNotes,
      params: { bookingId: stay.bookingId },
    },
  }),

  message: ({ event, stay, values }) => ({
    icon: MessageCircle,
    title: t("guestTimeline.message", values),
    detail: event.isReadByGuest && t("guestTimeline.seen"),
    route: { name: routeNames.staffChat, params: { stayId: stay.id } },
  }),

  deal: ({ event, values }) => ({
    icon: Gift,
    tone: "warning",
    title: t("guestTimeline.deal", values),
    detail: t("guestTimeline.discount", { discountPct: event.discountPct }),
  }),

  alertResolved: ({ event, values }) => ({
    icon: CircleCheck,
    tone: "success",
    title: t("guestTimeline.alertResolved", values),
    detail: event.isFollowUpRequested && t("guestTimeline.followUpRequested"),
  }),

  followUpScore: ({ event }) => ({
    ...SCORE_PRESENTATIONS[event.score],
    title: t("alerts.followUpScore", { score: event.score }),
    detail: formatQuote(event.text),
  }),
};

/** Returns the i18next context that words an event for its own actor, or for an event without one. */
function getActorContext(event, userId) {
  if (!event.actorId) {
    return "anonymous";
  }
  return event.actorId === userId ? "own" : undefined;
}

/**
 * @param {import("@api/generated/schema").TimelineEvent} event
 * @returns {{ icon: object, tone?: string, title: string, detail?: string, route?: { name: string, params: object } }}
 */
export function describeTimelineEvent(event, { stay, userId }) {
  const values = {
    text: event.text,
    name: event.actorName && getFirstName(event.actorName),
    context: getActorContext(event, userId),
  };
  return DESCRIBERS[event.type]({ event, stay, values });
}
