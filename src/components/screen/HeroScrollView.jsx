import { useState } from "react";
import { StatusBar, View } from "react-native";
import { useIsFocused } from "@react-navigation/native";
import { useHeroTopInset } from "@hooks/useHeroTopInset";
import { createThemedStyles, useTheme } from "@hooks/useTheme";
import ScreenScrollView from "./ScreenScrollView";

const COVER_THRESHOLD = 80;

/** The content of a Screen with `hasHero`. It has no margin, and covers the status bar once the picture scrolls away. */
const HeroScrollView = (scrollViewProps) => {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const topInset = useHeroTopInset();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);

  const handleScroll = ({ nativeEvent }) =>
    setIsScrolled(nativeEvent.contentOffset.y > COVER_THRESHOLD);

  return (
    <>
      <ScreenScrollView
        contentStyle={styles.content}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        {...scrollViewProps}
      />
      {isScrolled && topInset > 0 && (
        <View style={[styles.statusBarCover, { height: topInset }]}>
          {isFocused && (
            <StatusBar
              barStyle={
                colorScheme === "dark" ? "light-content" : "dark-content"
              }
            />
          )}
        </View>
      )}
    </>
  );
};

const useStyles = createThemedStyles((colors) => ({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  statusBarCover: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
}));

export default HeroScrollView;
