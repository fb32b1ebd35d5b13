import { useContext, useEffect } from "react";
import { useFormContext } from "react-hook-form";
import { KeyboardEvents } from "react-native-keyboard-controller";
import { formatWithMask } from "react-native-mask-input";
import ScrollContext from "@context/ScrollContext";
import { useFormField } from "@hooks/useFormField";
import TextBox from "../TextBox";
import FieldFrame from "./FieldFrame";

/** The screen shrinks when the keyboard opens, which can leave the focused field outside it. */
function useScrollAboveKeyboard({ frameRef, inputRef }) {
  const scrollToView = useContext(ScrollContext);

  useEffect(() => {
    // On Android, React Native's own keyboardDidShow fires before the screen has shrunk.
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      if (inputRef.current?.isFocused()) {
        scrollToView?.(frameRef.current);
      }
    });
    return () => subscription.remove();
  }, [frameRef, inputRef, scrollToView]);
}

/**
 * Other props go to the TextInput.
 * @param {Array} [props.mask] A react-native-mask-input mask. The form's value is the masked text.
 * @param {string} [props.nextFieldName] The field that the keyboard's next key moves to.
 * @param {boolean} [props.showsCounter] Shows the length against `maxLength` in place of `hint`.
 */
const TextField = ({
  name,
  label,
  hint,
  description,
  isRequired,
  validate,
  mask,
  nextFieldName,
  showsCounter = false,
  style,
  ...inputProps
}) => {
  const { setFocus } = useFormContext();
  const field = useFormField({ name, isRequired, validate });
  useScrollAboveKeyboard(field);

  const value = field.value ?? "";
  const handleChangeText = (text) =>
    field.onChange(mask ? formatWithMask({ text, mask }).masked : text);
  const nextKeyProps = nextFieldName && {
    enterKeyHint: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => setFocus(nextFieldName),
  };

  return (
    <FieldFrame
      field={field}
      label={label}
      hint={showsCounter ? `${value.length} / ${inputProps.maxLength}` : hint}
      description={description}
      style={style}
    >
      <TextBox
        ref={field.inputRef}
        aria-label={label}
        value={value}
        isInvalid={Boolean(field.errorMessage)}
        onChangeText={handleChangeText}
        {...nextKeyProps}
        {...inputProps}
      />
    </FieldFrame>
  );
};

export default TextField;
