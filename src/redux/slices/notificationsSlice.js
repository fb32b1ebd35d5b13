import { createSlice, isAnyOf } from "@reduxjs/toolkit";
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
};

export const notificationsSlice = createSlice({
  name: "notifications",
  initialState,
  reducers: {
    permissionStatusChanged(state, { payload: permissionStatus }) {
      state.permissionStatus = permissionStatus;
    },
    permissionPrompted(state, { payload: mode }) {
      state.promptedModes.push(mode);
    },
    notificationReceived(state, { payload: notificationId }) {
      state.receivedIds = [...state.receivedIds, notificationId].slice(
        -MAX_RECEIVED_ID_COUNT,
      );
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
  notificationReceived,
  threadOpened,
  threadClosed,
} = notificationsSlice.actions;

export const selectPermissionStatus = (state) =>
  state.notifications.permissionStatus;
