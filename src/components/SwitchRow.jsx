import { View } from "react-native";
import { radii } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";
import ListRow from "./ListRow";

/** A ListRow that is one switch, so the whole row is the touch target. */
const SwitchRow = ({ value, onChange, isDisabled = false, ...rowProps }) => {
  const styles = useStyles();

  const indicator = (
    <View
      style={[
        styles.track,
        value && styles.checkedTrack,
        isDisabled && styles.disabled,
      ]}
    >
      <View style={[styles.thumb, value && styles.checkedThumb]} />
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
    alignItems: "flex-end",
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
  disabled: { opacity: 0.4 },
}));

export default SwitchRow;
