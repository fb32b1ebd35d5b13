// Jest runs this file once as iOS and once as Android.
import { Platform } from "react-native";
import { act, screen, waitFor } from "@testing-library/react-native";
import routeNames from "@utils/routeNames";
import { buildUser } from "../../../test/builders/account";
import {
  buildNamedSample,
  buildSampleResponses,
  SAMPLE_ID,
} from "../../../test/openApiSamples";
import { createErrorResponse } from "../../../test/fakeApiServer";
import { renderApp } from "../../../test/renderApp";
import { ROUTES } from ".";

const GUEST = { ...buildNamedSample("Me"), user: buildUser() };
const MANAGER = {
  user: buildUser(),
  memberships: [{ ...buildNamedSample("Membership"), role: "manager" }],
  stays: [],
};

const APP_OPTIONS_BY_ACCESS = {
  firstLaunch: { hasCompletedOnboarding: false },
  signedOut: {},
  accountLoading: {
    account: GUEST,
    meResponse: createErrorResponse(500, { code: "INTERNAL_ERROR" }),
  },
  unnamedAccount: {
    account: { ...GUEST, user: buildUser({ displayName: "" }) },
  },
  account: { account: GUEST },
  guestOrStaff: { account: GUEST },
  guest: { account: GUEST },
  uncancelledGuest: { account: GUEST },
  activeGuest: { account: GUEST },
  staff: { account: MANAGER },
  manager: { account: MANAGER },
};

// Every parameter that some screen requires.
const ROUTE_PARAMS = {
  activityId: SAMPLE_ID,
  alertId: SAMPLE_ID,
  bookingId: SAMPLE_ID,
  campaignId: SAMPLE_ID,
  checkInId: SAMPLE_ID,
  offerId: SAMPLE_ID,
  orderId: SAMPLE_ID,
  requestId: SAMPLE_ID,
  responseId: SAMPLE_ID,
  stayId: SAMPLE_ID,
  tipId: SAMPLE_ID,
  booking: buildNamedSample("Booking"),
  offer: buildNamedSample("Offer"),
  dayCount: 30,
  email: "ana@example.com",
  questions: [],
  reference: "HH1001",
  score: 5,
  trigger: "mid_stay",
};

/** Waits until a screen shows no skeleton, and returns the root stack's navigation. */
function waitForLoadedScreen() {
  return waitFor(() => {
    expect(screen.queryAllByLabelText("Loading").length).toBe(0);
    const [firstScreen] = screen.UNSAFE_root.findAll(
      ({ props }) => props.route && props.navigation,
    );
    return firstScreen.props.navigation;
  });
}

test("every route name except the tab navigator's has one route", () => {
  const names = [routeNames.tabs, ...ROUTES.map(({ name }) => name)];

  expect(names.sort()).toEqual(Object.values(routeNames).sort());
});

test.each(ROUTES)(
  `$name renders its content on ${Platform.OS}`,
  async (route) => {
    const {
      account,
      meResponse = account,
      ...options
    } = APP_OPTIONS_BY_ACCESS[route.access];
    await renderApp({
      account,
      responses: { ...buildSampleResponses(), "GET /me": meResponse },
      ...options,
    });
    const navigation = await waitForLoadedScreen();

    act(() => {
      if (route.tab) {
        navigation.navigate(routeNames.tabs, { screen: route.name });
      } else {
        navigation.navigate(route.name, ROUTE_PARAMS);
      }
    });
    await waitForLoadedScreen();

    expect(screen.UNSAFE_queryAllByType(route.getComponent())).toHaveLength(1);
  },
);
