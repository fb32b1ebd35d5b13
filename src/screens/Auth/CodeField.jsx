import { StyleSheet, TextInput, View } from "react-native";
import colors from "@assets/colors";
import AppText from "@components/AppText";
import FieldFrame from "@components/form/FieldFrame";
import Row from "@components/Row";
import { useInputBoxStyles } from "@components/TextBox";
import { useFormField } from "@hooks/useFormField";

export const CODE_LENGTH = 6;

/** Six boxes under one invisible input, so that paste and one-time-code autofill work. */
const CodeField = ({ name, label, validate, onComplete }) => {
  const boxStyles = useInputBoxStyles();
  const field = useFormField({ name, isRequired: true, validate });

  function handleChangeText(text) {
    const digits = text.replace(/\D/g, "");
    // Digits that do not fit start a new code, so that a paste replaces a mistyped one.
    const startIndex = digits.length > CODE_LENGTH ? field.value.length : 0;
    const code = digits.slice(startIndex, startIndex + CODE_LENGTH);
    if (code === field.value) {
      return;
    }
    field.onChange(code);
    if (code.length === CODE_LENGTH) {
      onComplete();
    }
  }

  return (
    <FieldFrame field={field}>
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (item, index) => (
            <View
              key={index}
              style={[
                boxStyles.box,
                styles.digit,
                index === field.value.length && boxStyles.focused,
                field.errorMessage && boxStyles.invalid,
              ]}
            >
              <AppText variant="title">{field.value[index]}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          ref={field.inputRef}
          aria-label={label}
          value={field.value}
          onChangeText={handleChangeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.invisibleInput]}
        />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  digit: {
    flex: 1,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 0,
  },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  invisibleInput: {
    opacity: 0.02,
    fontSize: 1,
    color: colors.light.transparent,
  },
});

export default CodeField;
