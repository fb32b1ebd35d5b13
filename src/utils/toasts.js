import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { getErrorMessage } from "./errorMessages";

function displayToast(type, text) {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showSuccessToast(text) {
  displayToast("success", text);
}

export function showErrorToast(error) {
  displayToast("error", getErrorMessage(error));
}
