import { shallowEqual, useSelector } from "react-redux";
import { selectGrantedAccess } from "../routeAccess";
import { accountRoutes } from "./accountRoutes";
import { arrivalRoutes } from "./arrivalRoutes";
import { communityRoutes } from "./communityRoutes";
import { extrasRoutes } from "./extrasRoutes";
import { feedbackRoutes } from "./feedbackRoutes";
import { inboxRoutes } from "./inboxRoutes";
import { localRoutes } from "./localRoutes";
import { manageRoutes } from "./manageRoutes";
import { notificationRoutes } from "./notificationRoutes";

/**
 * @typedef {object} Route
 * @property {string} name A value of routeNames.
 * @property {string} access A key of ACCESS_CONDITIONS in routeAccess.js.
 * @property {Function} getComponent Requires the screen when it first opens.
 * @property {{ icon: object, labelKey: string, Badge?: Function }} [tab] Makes the route a tab.
 */

// The order sets the order of the tabs. Without tabs, the first available route opens.
export const ROUTES = [
  ...arrivalRoutes,
  ...accountRoutes,
  ...extrasRoutes,
  ...localRoutes,
  ...inboxRoutes,
  ...communityRoutes,
  ...feedbackRoutes,
  ...notificationRoutes,
  ...manageRoutes,
];

/** @returns {Route[]} */
export function useAvailableRoutes() {
  const grantedAccess = useSelector(selectGrantedAccess, shallowEqual);
  return ROUTES.filter((route) => grantedAccess.includes(route.access));
}
