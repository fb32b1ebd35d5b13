import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { radii } from "@assets/scales";
import { useTheme } from "@hooks/useTheme";

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder block. Reanimated skips the animation when the phone asks for reduced motion. */
const Skeleton = ({
  width = "100%",
  height = 16,
  radius = radii.card,
  style,
}) => {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: colors.border,
        },
        pulseStyle,
        style,
      ]}
    />
  );
};

export default Skeleton;
