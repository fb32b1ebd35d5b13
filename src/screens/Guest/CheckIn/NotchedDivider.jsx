import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { radii, spacing } from "@assets/scales";
import Column from "@components/Column";
import Row from "@components/Row";
import { createThemedStyles, useTheme } from "@hooks/useTheme";

const NOTCH_SIZE = 24;

/** A dashed line between two notches, for a clipped card on the accent background. */
const NotchedDivider = () => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Row gap="xs" aria-hidden style={styles.notchedDivider}>
      <View style={styles.notch} />
      <Column isFlexible>
        <Svg width="100%" height={2}>
          <Line
            x1="0"
            y1="1"
            x2="100%"
            y2="1"
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </Column>
      <View style={styles.notch} />
    </Row>
  );
};

const useStyles = createThemedStyles((colors) => ({
  notchedDivider: { marginHorizontal: -NOTCH_SIZE / 2, marginTop: spacing.xs },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));

export default NotchedDivider;
