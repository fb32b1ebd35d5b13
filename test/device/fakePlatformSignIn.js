import { Platform } from "react-native";

export function createFakePlatformSignIn() {
  return {
    platform: Platform.OS,
    requestAuthorization: jest.fn(async () => ({
      authorizationCode: "authorization-code",
      codeVerifier: "code-verifier",
    })),
  };
}
