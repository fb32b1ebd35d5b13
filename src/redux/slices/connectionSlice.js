import { createSlice } from "@reduxjs/toolkit";

export const connectionSlice = createSlice({
  name: "connection",
  initialState: { isNetworkReachable: true, isSocketDown: false },
  reducers: {
    networkChanged(state, { payload: isReachable }) {
      state.isNetworkReachable = isReachable;
    },
    socketStatusChanged(state, { payload: { isDown } }) {
      state.isSocketDown = isDown;
    },
  },
});

export const { networkChanged, socketStatusChanged } = connectionSlice.actions;

export const selectIsOffline = ({ connection }) =>
  !connection.isNetworkReachable || connection.isSocketDown;
