import { createSlice } from "@reduxjs/toolkit";

/** Settings of the phone, not of the account. They hold no personal data and survive a sign-out. */
export const preferencesSlice = createSlice({
  name: "preferences",
  // A null language follows the phone.
  initialState: { hasCompletedOnboarding: false, language: null },
  reducers: {
    onboardingCompleted(state) {
      state.hasCompletedOnboarding = true;
    },
    languageSelected(state, { payload: language }) {
      state.language = language;
    },
  },
});

export const { onboardingCompleted, languageSelected } =
  preferencesSlice.actions;
