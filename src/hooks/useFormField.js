import { useContext, useEffect, useRef } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import ScrollContext from "@context/ScrollContext";

const isBlank = (value) =>
  value === null || value === undefined || String(value).trim() === "";

/**
 * Connects a field to the enclosing form. When it is the form's first invalid field,
 * the view with `frameRef` scrolls into view and the input with `inputRef` takes focus.
 * @param {(value, formValues) => true | string} [options.validate] Runs only on a value that is not blank.
 */
export function useFormField({ name, isRequired = false, validate }) {
  const { t } = useTranslation();
  const scrollToView = useContext(ScrollContext);
  const frameRef = useRef(null);
  const inputRef = useRef(null);

  function validateValue(value, formValues) {
    if (isBlank(value)) {
      return isRequired ? t("errors.REQUIRED") : true;
    }
    return validate?.(value, formValues);
  }

  const { field, fieldState } = useController({
    name,
    rules: { validate: validateValue },
  });
  const registerFocusTarget = field.ref;

  useEffect(() => {
    registerFocusTarget({
      focus() {
        scrollToView?.(frameRef.current);
        inputRef.current?.focus();
      },
    });
  }, [registerFocusTarget, scrollToView]);

  return {
    value: field.value,
    onChange: field.onChange,
    errorMessage: fieldState.error?.message,
    frameRef,
    inputRef,
  };
}
