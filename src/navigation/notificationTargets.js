import {
  selectActiveStay,
  selectCurrentHostel,
  selectMe,
  selectMode,
  selectStaffMemberships,
} from "@redux/accountSelectors";
import { staffHostelSelected, staySelected } from "@redux/slices/sessionSlice";
import routeNames from "@utils/routeNames";

/** `idParam` names the route parameter that receives `target.id`. A type without a `mode` opens in either. */
const ROUTES_BY_TARGET_TYPE = {
  booking: { mode: "guest", name: routeNames.home },
  checkIn: { mode: "guest", name: routeNames.checkIn },
  order: { mode: "guest", name: routeNames.orderReceipt, idParam: "orderId" },
  offer: { mode: "guest", name: routeNames.offerDetail, idParam: "offerId" },
  deal: { mode: "guest", name: routeNames.dealList },
  request: {
    mode: "guest",
    name: routeNames.requestDetail,
    idParam: "requestId",
  },
  guestChat: {
    mode: "guest",
    name: routeNames.inbox,
    getParams: () => ({ segment: "chat" }),
  },
  feedback: {
    mode: "guest",
    name: routeNames.feedback,
    getParams: ({ trigger }) => ({ trigger }),
  },
  followUpScore: {
    mode: "guest",
    name: routeNames.followUpScore,
    idParam: "alertId",
  },
  campaign: { mode: "guest", name: routeNames.announcementList },
  activity: { name: routeNames.activityDetail, idParam: "activityId" },
  checkInReview: {
    mode: "staff",
    name: routeNames.checkInReview,
    idParam: "checkInId",
  },
  staffRequest: {
    mode: "staff",
    name: routeNames.staffRequestDetail,
    idParam: "requestId",
  },
  staffChat: { mode: "staff", name: routeNames.staffChat, idParam: "stayId" },
  report: { mode: "staff", name: routeNames.reportList },
  alert: {
    mode: "staff",
    name: routeNames.guestDetail,
    getParams: ({ stayId }) => ({ stayId }),
  },
};

function findTargetStay(state, { hostelId, target }) {
  const { stays } = selectMe(state);
  if (target.stayId) {
    return stays.find(({ id }) => id === target.stayId);
  }
  if (target.type === "booking") {
    return stays.find(({ bookingId }) => bookingId === target.id);
  }

  // The stay on screen comes first, so it is kept when it qualifies.
  const hostelStays = [selectActiveStay(state), ...stays].filter(
    (stay) => stay?.hostelId === hostelId,
  );
  return (
    hostelStays.find(({ accessStatus }) => accessStatus === "active") ??
    hostelStays[0]
  );
}

function findGuestScope(state, notification) {
  const stay = findTargetStay(state, notification);
  return (
    stay && {
      isSelected:
        selectMode(state) === "guest" && selectActiveStay(state).id === stay.id,
      selectAction: staySelected(stay.id),
    }
  );
}

function findStaffScope(state, { hostelId }) {
  const membership = selectStaffMemberships(state).find(
    (candidate) => candidate.hostelId === hostelId,
  );
  return (
    membership && {
      isSelected:
        selectMode(state) === "staff" &&
        selectCurrentHostel(state).id === hostelId,
      selectAction: staffHostelSelected(hostelId),
    }
  );
}

function findScope(state, notification, mode) {
  const scopes = {
    guest: findGuestScope(state, notification),
    staff: findStaffScope(state, notification),
  };
  if (mode) {
    return scopes[mode];
  }
  return scopes[selectMode(state)] ?? scopes.guest ?? scopes.staff;
}

/**
 * Returns the route that `notification` opens, or null when the account has no matching stay or membership.
 * Unless `isSelected`, `selectAction` must first switch to the route's mode, hostel and stay.
 * @returns {{ name: string, params?: object, isSelected: boolean, selectAction: object } | null}
 */
export function findDestination(state, notification) {
  const { target } = notification;
  const route = ROUTES_BY_TARGET_TYPE[target.type];
  const scope = route && findScope(state, notification, route.mode);
  if (!scope) {
    return null;
  }

  const params = route.idParam
    ? { [route.idParam]: target.id }
    : route.getParams?.(target);
  return { name: route.name, params, ...scope };
}
