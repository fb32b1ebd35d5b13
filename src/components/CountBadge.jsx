import { View } from "react-native";
import { radii, spacing } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";
import AppText from "./AppText";

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for a count of zero. */
const CountBadge = ({ count, style }) => {
  const styles = useStyles();
  if (!count) {
    return null;
  }

  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="caption"
        weight="bold"
        color="white"
        allowFontScaling={false}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.countBadge,
  },
}));

export default CountBadge;
