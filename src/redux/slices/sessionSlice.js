import { createSlice } from "@reduxjs/toolkit";
import { sessionExpired } from "@api/baseQuery";

const initialState = {
  token: null,
  userId: null,
  // The user's choices. Null selects the default; see accountSelectors.js.
  selectedMode: null,
  selectedStayId: null,
  selectedStaffHostelId: null,
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn: (state, { payload: { token, user } }) => ({
      ...initialState,
      token,
      userId: user.id,
    }),
    signedOut: () => initialState,
    guestModeSelected(state) {
      state.selectedMode = "guest";
    },
    staySelected(state, { payload: stayId }) {
      state.selectedMode = "guest";
      state.selectedStayId = stayId;
    },
    staffHostelSelected(state, { payload: hostelId }) {
      state.selectedMode = "staff";
      state.selectedStaffHostelId = hostelId;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionExpired, () => initialState),
});

export const {
  signedIn,
  signedOut,
  guestModeSelected,
  staySelected,
  staffHostelSelected,
} = sessionSlice.actions;

export const selectToken = (state) => state.session.token;
