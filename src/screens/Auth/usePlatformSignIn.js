import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useNavigation } from "@react-navigation/native";
import {
  useStartPlatformSignInMutation,
  useVerifyPlatformSignInMutation,
} from "@api";
import { useAppConfig } from "@hooks/useAppConfig";
import { useDevice } from "@hooks/useDevice";
import { signedIn } from "@redux/slices/sessionSlice";
import routeNames from "@utils/routeNames";

/** `providers` lists those that the server has configured for this phone's platform. */
export function usePlatformSignIn() {
  const { i18n } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { platform, requestAuthorization } = useDevice().platformSignIn;
  const appConfig = useAppConfig();
  const [startPlatformSignIn] = useStartPlatformSignInMutation();
  const [verifyPlatformSignIn] = useVerifyPlatformSignInMutation();
  const [pendingProvider, setPendingProvider] = useState(null);
  const [error, setError] = useState(null);

  async function runSignInFlow(provider) {
    const { authorizationRequest, rawNonce } = await startPlatformSignIn({
      body: { provider, platform },
    }).unwrap();
    const authorization = await requestAuthorization(authorizationRequest);
    if (!authorization) {
      return;
    }

    const { status, session, email, linkToken } = await verifyPlatformSignIn({
      body: {
        provider,
        platform,
        rawNonce,
        ...authorization,
        locale: i18n.language,
      },
    }).unwrap();
    if (status === "code_required") {
      navigation.navigate(routeNames.signInCode, { email, linkToken });
      return;
    }
    dispatch(signedIn(session));
  }

  async function signInWithProvider(provider) {
    setError(null);
    setPendingProvider(provider);
    await runSignInFlow(provider).catch(setError);
    setPendingProvider(null);
  }

  return {
    providers: appConfig?.signInProviders[platform] ?? [],
    pendingProvider,
    error,
    signInWithProvider,
  };
}
