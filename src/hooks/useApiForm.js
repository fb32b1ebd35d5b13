import { useRef, useState } from "react";
import { get } from "react-hook-form";
import isEqual from "lodash/isEqual";
import { v4 as generateUuid } from "uuid";
import { getErrorMessage } from "@utils/errorMessages";
import { useAsyncAction } from "./useAsyncAction";
import { useDraftForm } from "./useDraftForm";

/** Shows each field error of a 422 under its field. Returns whether any field matched. */
function applyFieldErrors(form, { fields = {}, details }) {
  const formFieldNames = Object.keys(fields).filter(
    (name) => get(form.getValues(), name) !== undefined,
  );

  formFieldNames.forEach((name, index) => {
    form.setError(
      name,
      { message: getErrorMessage({ code: fields[name][0], details }) },
      { shouldFocus: index === 0 },
    );
  });
  return formFieldNames.length > 0;
}

/**
 * useDraftForm with submission: it clears the draft on success and shows the server's field errors.
 * @param {object} options The options of useDraftForm, and:
 * @param {(values: object, submission: { clientId: string }) => Promise<void>} options.onSubmit
 *   `clientId` is the `id` of a create. It stays the same for a retry with unchanged values.
 * @returns The form, with `submit`, `isSubmitting` and `submitError` (an error that belongs to no field).
 */
export function useApiForm({ onSubmit, ...draftFormOptions }) {
  const form = useDraftForm(draftFormOptions);
  const [submitError, setSubmitError] = useState(null);
  const failedAttemptRef = useRef(null);

  async function submitValidValues(values) {
    const isRetry = isEqual(values, failedAttemptRef.current?.values);
    const clientId = isRetry
      ? failedAttemptRef.current.clientId
      : generateUuid();
    setSubmitError(null);

    try {
      await onSubmit(values, { clientId });
      failedAttemptRef.current = null;
      form.clearDraft();
    } catch (error) {
      failedAttemptRef.current = { values, clientId };
      if (!applyFieldErrors(form, error)) {
        setSubmitError(error);
      }
    }
  }

  const { runAction: submit, isPending } = useAsyncAction(() =>
    form.handleSubmit(submitValidValues)(),
  );
  return { ...form, submit, isSubmitting: isPending, submitError };
}
