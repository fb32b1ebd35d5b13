import { useEffect, useMemo, useRef, useState } from "react";
import { showErrorToast } from "@utils/toasts";

/** Returns the last `error` of an action in the sheet, and `errorHandlers` for ActionErrorContext. */
export function useSheetError() {
  const [error, setError] = useState(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const errorHandlers = useMemo(
    () => ({
      // The user can close the sheet while an action is pending.
      showError: (actionError) =>
        isMountedRef.current
          ? setError(actionError)
          : showErrorToast(actionError),
      clearError: () => setError(null),
    }),
    [],
  );

  return { error, errorHandlers };
}
