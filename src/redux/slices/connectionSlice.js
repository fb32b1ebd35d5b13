import { createSlice } from "@reduxjs/toolkit";

export const connectionSlice = createSlice({
  name: "connection",
  initialState: {
    isNetworkReachable: true,
    isSocketDown: false,
    isInBackground: false,
  },
  reducers: {
    networkChanged(state, { payload: isReachable }) {
      state.isNetworkReachable = isReachable;
    },
    socketStatusChanged(state, { payload: { isDown } }) {
      state.isSocketDown = isDown;
    },
    appStateChanged(state, { payload: appState }) {
      state.isInBackground = appState === "background";
    },
  },
});

export const { networkChanged, socketStatusChanged, appStateChanged } =
  connectionSlice.actions;

/** The system closes the socket of an app in the background, which does not mean that the phone is offline. */
export const selectIsOffline = ({ connection }) =>
  !connection.isNetworkReachable ||
  (connection.isSocketDown && !connection.isInBackground);
