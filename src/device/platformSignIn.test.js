import { authorize } from "react-native-app-auth";
import { platformSignIn } from "./platformSignIn";

jest.mock("react-native-app-auth", () => ({ authorize: jest.fn() }));

const REQUEST = {
  authorizationEndpoint: "https://provider.example/authorize",
  tokenEndpoint: "https://provider.example/token",
  clientId: "client-1",
  redirectUrl: "app.topbunk:/oauth2redirect",
  scopes: ["openid", "email"],
  nonce: "nonce-1",
  usesPkce: true,
};

test("asks AppAuth for a code with the server's nonce, without exchanging it", async () => {
  authorize.mockResolvedValue({
    authorizationCode: "code-1",
    codeVerifier: "verifier-1",
    accessToken: "",
  });

  const authorization = await platformSignIn.requestAuthorization(REQUEST);

  expect(authorize).toHaveBeenCalledWith({
    serviceConfiguration: {
      authorizationEndpoint: "https://provider.example/authorize",
      tokenEndpoint: "https://provider.example/token",
    },
    clientId: "client-1",
    redirectUrl: "app.topbunk:/oauth2redirect",
    scopes: ["openid", "email"],
    additionalParameters: { nonce: "nonce-1" },
    usePKCE: true,
    skipCodeExchange: true,
  });
  expect(authorization).toEqual({
    authorizationCode: "code-1",
    codeVerifier: "verifier-1",
  });
});

test.each([
  ["authentication_error", "User cancelled flow"],
  [
    "authentication_failed",
    "The operation couldn’t be completed. (org.openid.appauth.general error -3.)",
  ],
  ["access_denied", "access_denied"],
])("resolves with null for the cancellation %s: %s", async (code, message) => {
  authorize.mockRejectedValue({ code, message });

  expect(await platformSignIn.requestAuthorization(REQUEST)).toBeNull();
});

test("rejects with PLATFORM_SIGN_IN_FAILED for any other error", async () => {
  authorize.mockRejectedValue({
    code: "browser_not_found",
    message: "No browser",
  });

  await expect(
    platformSignIn.requestAuthorization(REQUEST),
  ).rejects.toMatchObject({
    code: "PLATFORM_SIGN_IN_FAILED",
  });
});
