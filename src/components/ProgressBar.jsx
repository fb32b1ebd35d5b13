import { View } from "react-native";
import { radii } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";

/** `fraction` runs from 0 to 1. */
const ProgressBar = ({ fraction, label }) => {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.accent },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.info },
}));

export default ProgressBar;
