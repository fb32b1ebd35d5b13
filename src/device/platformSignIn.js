import { Platform } from "react-native";
import { authorize } from "react-native-app-auth";

/** The library has no error code for a closed browser, so AppAuth's own messages identify it. */
function isCancellation({ code, message }) {
  const isAndroidCancellation = message === "User cancelled flow";
  // iOS translates the text around the error's domain and code.
  const isIosCancellation =
    message.includes("org.openid.appauth.general") && /-3\b/.test(message);
  return code === "access_denied" || isAndroidCancellation || isIosCancellation;
}

export const platformSignIn = {
  platform: Platform.OS,

  /**
   * Shows the provider's page in the system's authentication browser. The server exchanges the code.
   * @param {import("@api/generated/schema").AuthorizationRequest} request
   * @returns {Promise<{ authorizationCode: string, codeVerifier?: string } | null>} Null when the user cancels.
   */
  async requestAuthorization(request) {
    const { authorizationEndpoint, tokenEndpoint } = request;

    try {
      const { authorizationCode, codeVerifier } = await authorize({
        serviceConfiguration: { authorizationEndpoint, tokenEndpoint },
        clientId: request.clientId,
        redirectUrl: request.redirectUrl,
        scopes: request.scopes,
        additionalParameters: { nonce: request.nonce },
        usePKCE: request.usesPkce,
        skipCodeExchange: true,
      });
      return { authorizationCode, codeVerifier };
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw Object.assign(new Error(error.message, { cause: error }), {
        code: "PLATFORM_SIGN_IN_FAILED",
      });
    }
  },
};
