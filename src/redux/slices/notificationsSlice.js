import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import union from "lodash/union";
import { sessionExpired } from "@api/baseQuery";
import { signedOut } from "./sessionSlice";

// An id is needed only until the server has stored its acknowledgement.
const MAX_RECEIVED_ID_COUNT = 200;

const initialState = {
  /** @type {"undetermined" | "granted" | "denied" | null} Null until the phone has answered. */
  permissionStatus: null,
  // The modes, "guest" or "staff", in which the permission screen has opened.
  promptedModes: [],
  receivedIds: [],
  openThreadId: null,
  // Waits here while the account loads or the mode switches.
  pressedNotification: null,
};

export const notificationsSlice = createSlice({
  name: "notifications",
  initialState,
  reducers: {
    permissionStatusChanged(state, { payload: permissionStatus }) {
      // Android reports a refused or revoked permission as undetermined.
      const wasDetermined = ["granted", "denied"].includes(
        state.permissionStatus,
      );
      state.permissionStatus =
        wasDetermined && permissionStatus === "undetermined"
          ? "denied"
          : permissionStatus;
    },
    permissionPrompted(state, { payload: mode }) {
      state.promptedModes.push(mode);
    },
    notificationsReceived(state, { payload: ids }) {
      state.receivedIds = union(state.receivedIds, ids).slice(
        -MAX_RECEIVED_ID_COUNT,
      );
    },
    notificationPressed(state, { payload: notification }) {
      state.pressedNotification = notification;
    },
    notificationOpened(state) {
      state.pressedNotification = null;
    },
    threadOpened(state, { payload: threadId }) {
      state.openThreadId = threadId;
    },
    threadClosed(state, { payload: threadId }) {
      if (state.openThreadId === threadId) {
        state.openThreadId = null;
      }
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signedOut, sessionExpired), (state) => ({
      ...initialState,
      permissionStatus: state.permissionStatus,
    })),
});

export const {
  permissionStatusChanged,
  permissionPrompted,
  notificationsReceived,
  notificationPressed,
  notificationOpened,
  threadOpened,
  threadClosed,
} = notificationsSlice.actions;

export const selectPermissionStatus = (state) =>
  state.notifications.permissionStatus;

export const selectIsPermissionMissing = (state) =>
  ["undetermined", "denied"].includes(selectPermissionStatus(state));
