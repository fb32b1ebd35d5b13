import { createSlice } from "@reduxjs/toolkit";
import { api } from "@api";

/** Settings of the phone, not of the account. They hold no personal data and survive a sign-out. */
export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: {
    hasCompletedOnboarding: false,
    // A null language follows the phone.
    language: null,
    // Sign in needs it offline, and a sign-out resets the API cache.
    appConfig: null,
  },
  reducers: {
    onboardingCompleted(state) {
      state.hasCompletedOnboarding = true;
    },
    languageSelected(state, { payload: language }) {
      state.language = language;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(
      api.endpoints.getAppConfig.matchFulfilled,
      (state, { payload: appConfig }) => {
        state.appConfig = appConfig;
      },
    );
  },
});

export const { onboardingCompleted, languageSelected } =
  preferencesSlice.actions;
