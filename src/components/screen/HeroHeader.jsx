import { StatusBar, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { useIsFocused } from "@react-navigation/native";
import { sizes, spacing } from "@assets/scales";
import { useHeroTopInset } from "@hooks/useHeroTopInset";
import { createThemedStyles, useTheme } from "@hooks/useTheme";
import AppText from "../AppText";
import BackButton from "./BackButton";

export const HERO_HEADER_HEIGHT = sizes.touchTarget + spacing.lg;

const FADE_DURATION_MS = 150;

/** Lies over a HeroScrollView. Without a `title`, it covers only the status bar. */
const HeroHeader = ({ title, isOpaque }) => {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const topInset = useHeroTopInset();
  const isFocused = useIsFocused();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  const isStatusBarOnWhite =
    isOpaque && topInset > 0 && colorScheme === "light";

  return (
    <View style={styles.header}>
      {isFocused && isStatusBarOnWhite && <StatusBar barStyle="dark-content" />}
      <Animated.View
        aria-hidden
        style={[
          styles.bar,
          { paddingTop: topInset },
          !isOpaque && styles.transparentBar,
          fadeStyle,
        ]}
      >
        {Boolean(title) && (
          <View style={styles.titleFrame}>
            <AppText
              variant="heading"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
          </View>
        )}
      </Animated.View>
      {Boolean(title) && (
        <View style={styles.backButton}>
          <BackButton variant={isOpaque ? "surface" : "overImage"} />
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  header: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: "box-none",
  },
  bar: { backgroundColor: colors.background },
  transparentBar: { pointerEvents: "none" },
  titleFrame: {
    height: HERO_HEADER_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: spacing.lg + sizes.touchTarget + spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  backButton: { position: "absolute", left: spacing.lg, bottom: spacing.sm },
}));

export default HeroHeader;
