import { AppState } from "react-native";
import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
} from "@reduxjs/toolkit";
import { setupListeners } from "@reduxjs/toolkit/query";
import { persistStore } from "redux-persist";
import { api } from "@api";
import { sessionExpired } from "@api/baseQuery";
import { createRootReducer } from "./rootReducer";
import { appStateChanged, networkChanged } from "./slices/connectionSlice";
import { signedIn, signedOut } from "./slices/sessionSlice";
import { createSocketListener } from "./socketListener";

const cacheResetListener = {
  matcher: isAnyOf(signedIn, signedOut, sessionExpired),
  effect: (action, { dispatch }) => {
    dispatch(api.util.resetApiState());
  },
};

/** RTK Query's default listeners need a browser window. */
function listenToDevice(store, device) {
  setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      dispatch(appStateChanged(AppState.currentState));
      AppState.addEventListener("change", (appState) => {
        dispatch(appStateChanged(appState));
        dispatch(appState === "active" ? onFocus() : onFocusLost());
      });

      device.connectivity.subscribe((isReachable) => {
        dispatch(networkChanged(isReachable));
        dispatch(isReachable ? onOnline() : onOffline());
      });
    },
  );
}

/** redux-persist writes on a timer, which does not run in the background, where the system may end the process. */
function flushOnBackground(persistor) {
  AppState.addEventListener("change", (appState) => {
    if (appState !== "active") {
      persistor.flush();
    }
  });
}

export function createAppStore({ device, apiUrl, httpClient }) {
  const extraArgument = { httpClient, device };
  const listenerMiddleware = createListenerMiddleware({ extra: extraArgument });
  listenerMiddleware.startListening(cacheResetListener);
  listenerMiddleware.startListening(createSocketListener(apiUrl));

  const store = configureStore({
    reducer: createRootReducer(device),
    middleware: (getDefaultMiddleware) =>
      // The development checks walk the whole cache on every action, and reject redux-persist's own actions.
      getDefaultMiddleware({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
  });
  const persistor = persistStore(store);
  listenToDevice(store, device);
  flushOnBackground(persistor);

  return { store, persistor };
}
