import { useState } from "react";
import { StyleSheet } from "react-native";
import HeroHeader from "./HeroHeader";
import ScreenScrollView from "./ScreenScrollView";

/**
 * The content of a Screen with `hasHero`. It has no margin.
 * @param {string} [props.title] Adds a back button, and names the screen once the header is opaque.
 * @param {number} [props.opaqueHeaderOffset] The scroll offset past which the header covers the content.
 */
const HeroScrollView = ({
  title,
  opaqueHeaderOffset = 80,
  ...scrollViewProps
}) => {
  const [isScrolled, setIsScrolled] = useState(false);

  const handleScroll = ({ nativeEvent }) =>
    setIsScrolled(nativeEvent.contentOffset.y > opaqueHeaderOffset);

  return (
    <>
      <HeroHeader title={title} isOpaque={isScrolled} />
      <ScreenScrollView
        contentStyle={styles.content}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        {...scrollViewProps}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
});

export default HeroScrollView;
