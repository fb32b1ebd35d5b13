import { View } from "react-native";
import { tones } from "@assets/colors";
import { radii, spacing } from "@assets/scales";
import { createThemedStyles, useTheme } from "@hooks/useTheme";
import Touchable from "./Touchable";

/** Outlined by default, filled with a `tone`, and a button with `onPress`. */
const Card = ({ tone, onPress, style, ...viewProps }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const fillColor = tone && colors[tones[tone].background];
  const cardStyle = [
    styles.card,
    fillColor && { backgroundColor: fillColor, borderColor: fillColor },
    style,
  ];

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />
    );
  }
  return <View style={cardStyle} {...viewProps} />;
};

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));

export default Card;
