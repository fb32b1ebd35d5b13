import { useState } from "react";
import { TextInput, View } from "react-native";
import fonts from "@assets/fonts";
import { radii, sizes, spacing } from "@assets/scales";
import { createThemedStyles, useTheme } from "@hooks/useTheme";

/** The filled box of every input, also of those that open a picker. */
export const useInputBoxStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  focused: { borderColor: colors.primary, backgroundColor: colors.background },
  invalid: { borderColor: colors.error, backgroundColor: colors.background },
  text: { fontFamily: fonts.regular, fontSize: 16, color: colors.text },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  multilineInput: { minHeight: 96, maxHeight: 160, textAlignVertical: "top" },
}));

const WRAPPING_PROPS = {
  multiline: true,
  submitBehavior: "blurAndSubmit",
  enterKeyHint: "done",
};

/** A styled TextInput. In a form, use TextField. `isWrapping` wraps one long line, and the box grows with it. */
const TextBox = ({
  isInvalid = false,
  isWrapping = false,
  leading,
  trailing,
  ...inputProps
}) => {
  const styles = useInputBoxStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        styles.row,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.text,
          styles.input,
          inputProps.multiline && styles.multilineInput,
        ]}
        {...(isWrapping && WRAPPING_PROPS)}
        {...inputProps}
      />
      {trailing}
    </View>
  );
};

export default TextBox;
