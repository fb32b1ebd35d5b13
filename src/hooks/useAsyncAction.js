import { useContext, useRef, useState } from "react";
import ActionErrorContext from "@context/ActionErrorContext";

/** Wraps `action`. While its promise is pending, `isPending` is true and further calls are ignored. */
export function useAsyncAction(action, onError) {
  const { showError, clearError } = useContext(ActionErrorContext);
  const handleError = onError ?? showError;
  const [isPending, setIsPending] = useState(false);
  // State changes only on the next render, which is too late for a fast second tap.
  const isPendingRef = useRef(false);

  async function runAction(...args) {
    if (isPendingRef.current) {
      return;
    }
    clearError();
    const result = action(...args);
    if (typeof result?.then !== "function") {
      return;
    }

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } catch (error) {
      handleError(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending };
}
