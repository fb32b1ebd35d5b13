import { Text } from "react-native";
import fonts from "@assets/fonts";
import { typeScale } from "@assets/scales";
import { useTheme } from "@hooks/useTheme";

/** `variant` is a key of typeScale, `weight` a key of fonts and `color` a colour name. */
const AppText = ({
  variant = "body",
  weight,
  color = "text",
  align,
  style,
  ...textProps
}) => {
  const { colors } = useTheme();
  const { weight: defaultWeight, maxScale = 2, ...size } = typeScale[variant];
  const textStyle = {
    ...size,
    fontFamily: fonts[weight ?? defaultWeight],
    color: colors[color],
    textAlign: align,
  };

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[textStyle, style]}
      {...textProps}
    />
  );
};

export default AppText;
