import "@locales/i18n";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";
import { createHttpClient } from "@api/httpClient";
import ErrorBoundary from "@components/ErrorBoundary";
import ToastHost from "@components/ToastHost";
import ApiUrlContext from "@context/ApiUrlContext";
import DeviceContext from "@context/DeviceContext";
import RootNavigator from "@navigation/RootNavigator";
import { createAppStore } from "@redux/store";
import CrashScreen from "@screens/common/CrashScreen";

/** Android remounts App in the same JavaScript runtime when it recreates the activity, so index.js memoizes `createStore`. */
const App = ({ device, apiUrl, createStore = createAppStore }) => {
  const [{ store, persistor }] = useState(() =>
    createStore({ device, apiUrl, httpClient: createHttpClient(apiUrl) }),
  );

  return (
    <DeviceContext value={device}>
      <ApiUrlContext value={apiUrl}>
        <Provider store={store}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <PersistGate persistor={persistor}>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </PersistGate>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </Provider>
      </ApiUrlContext>
    </DeviceContext>
  );
};

export default App;
