import { combineReducers } from "@reduxjs/toolkit";
import { persistReducer } from "redux-persist";
import { api } from "@api";
import storageKeys from "@utils/storageKeys";
import { apiCacheTransform } from "./persistence/apiCacheTransform";
import { accountDeletionSlice } from "./slices/accountDeletionSlice";
import { connectionSlice } from "./slices/connectionSlice";
import { draftsSlice, secureDraftsSlice } from "./slices/draftsSlice";
import { notificationsSlice } from "./slices/notificationsSlice";
import { outboxSlice } from "./slices/outboxSlice";
import { preferencesSlice } from "./slices/preferencesSlice";
import { sessionSlice } from "./slices/sessionSlice";

// A change to a persisted shape raises this and adds a redux-persist `migrate` option to that slice.
const PERSISTED_STATE_VERSION = 1;

function persist(reducer, options) {
  // With a timeout, a slow read would start the app empty and then overwrite the stored state.
  return persistReducer(
    { version: PERSISTED_STATE_VERSION, timeout: 0, ...options },
    reducer,
  );
}

export function createRootReducer({ storage, secureStorage }) {
  return combineReducers({
    connection: connectionSlice.reducer,
    session: persist(sessionSlice.reducer, {
      key: storageKeys.session,
      storage: secureStorage,
    }),
    secureDrafts: persist(secureDraftsSlice.reducer, {
      key: storageKeys.secureDrafts,
      storage: secureStorage,
    }),
    accountDeletion: persist(accountDeletionSlice.reducer, {
      key: storageKeys.accountDeletion,
      storage: secureStorage,
    }),
    preferences: persist(preferencesSlice.reducer, {
      key: storageKeys.preferences,
      storage,
    }),
    drafts: persist(draftsSlice.reducer, { key: storageKeys.drafts, storage }),
    outbox: persist(outboxSlice.reducer, { key: storageKeys.outbox, storage }),
    notifications: persist(notificationsSlice.reducer, {
      key: storageKeys.notifications,
      blacklist: ["openThreadId", "pressedNotification"],
      storage,
    }),
    [api.reducerPath]: persist(api.reducer, {
      key: storageKeys.apiCache,
      storage,
      whitelist: ["queries", "mutations", "provided"],
      transforms: [apiCacheTransform],
      // RTK Query merges the stored entries itself, through extractRehydrationInfo.
      stateReconciler: false,
    }),
  });
}
