import { createContext } from "react";
import { showErrorToast } from "@utils/toasts";

/** Shows the error of a failed action. A Sheet covers toasts, so it provides its own value. */
const ActionErrorContext = createContext({
  showError: showErrorToast,
  // A toast hides itself.
  clearError: () => {},
});

export default ActionErrorContext;
