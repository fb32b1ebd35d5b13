import { combineReducers } from "@reduxjs/toolkit";
import throttle from "lodash/throttle";
import { persistReducer } from "redux-persist";
import { api } from "@api";
import storageKeys from "@utils/storageKeys";
import { showErrorToast } from "@utils/toasts";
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

// On a full disk, the write after every keystroke fails.
const WRITE_ERROR_INTERVAL_MS = 60_000;
const showWriteError = throttle(
  () => showErrorToast({ code: "STORAGE_WRITE_FAILED" }),
  WRITE_ERROR_INTERVAL_MS,
  { trailing: false },
);

function persist(reducer, options) {
  // With a timeout, a slow read would start the app empty and then overwrite the stored state.
  return persistReducer(
    {
      version: PERSISTED_STATE_VERSION,
      timeout: 0,
      writeFailHandler: showWriteError,
      ...options,
    },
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
