import { createContext } from "react";
import { showErrorToast } from "@utils/toasts";

/** Holds `showError(error)` for a failed action. A Sheet covers toasts, so it provides its own. */
const ActionErrorContext = createContext(showErrorToast);

export default ActionErrorContext;
