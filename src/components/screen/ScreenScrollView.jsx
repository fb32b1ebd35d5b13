import { useCallback, useRef } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useScrollToTop } from "@react-navigation/native";
import { spacing } from "@assets/scales";
import ScrollContext from "@context/ScrollContext";
import { useRefreshControlProps } from "@hooks/useRefreshControlProps";

// Leaves room above a field for its label.
const SCROLL_MARGIN = 56;

/** A screen's scrolling content, with the screen margin and a gap between children. */
const ScreenScrollView = ({
  onRefresh,
  contentStyle,
  children,
  ...scrollViewProps
}) => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const refreshControlProps = useRefreshControlProps(onRefresh);
  useScrollToTop(scrollViewRef);

  const scrollToView = useCallback((view) => {
    view?.measureLayout(contentRef.current, (x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) }),
    );
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      // The numeric keypads of iOS have no key that closes them.
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
      {...scrollViewProps}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, contentStyle]}
      >
        <ScrollContext value={scrollToView}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});

export default ScreenScrollView;
