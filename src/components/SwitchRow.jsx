import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { radii } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";
import ListRow from "./ListRow";

const THUMB_SIZE = 20;
const TOGGLE_DURATION_MS = 150;

/** A ListRow that is one switch, so the whole row is the touch target. */
const SwitchRow = ({ value, onChange, isDisabled = false, ...rowProps }) => {
  const styles = useStyles();
  const thumbOffset = value ? THUMB_SIZE : 0;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(thumbOffset, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));

  const indicator = (
    <View
      style={[
        styles.track,
        value && styles.checkedTrack,
        isDisabled && styles.disabled,
      ]}
    >
      <Animated.View
        style={[styles.thumb, value && styles.checkedThumb, thumbPosition]}
      />
    </View>
  );

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      trailing={indicator}
      onPress={() => onChange(!value)}
    />
  );
};

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  checkedTrack: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
  disabled: { opacity: 0.4 },
}));

export default SwitchRow;
