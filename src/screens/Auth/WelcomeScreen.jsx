import { useRef, useState } from "react";
import { Image, ScrollView, useWindowDimensions, View } from "react-native";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import images from "@assets/images";
import { radii, spacing } from "@assets/scales";
import Button from "@components/Button";
import Column from "@components/Column";
import ImageGradient from "@components/ImageGradient";
import PageIntro from "@components/PageIntro";
import Row from "@components/Row";
import Screen from "@components/screen/Screen";
import { useAppConfig } from "@hooks/useAppConfig";
import { useHeroTopInset } from "@hooks/useHeroTopInset";
import { createThemedStyles } from "@hooks/useTheme";
import { onboardingCompleted } from "@redux/slices/preferencesSlice";

const PAGES = [
  { key: "checkIn", image: images.onboardingCheckIn },
  { key: "explore", image: images.onboardingExplore },
  { key: "community", image: images.onboardingCommunity },
];

const WelcomeScreen = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { width } = useWindowDimensions();
  const topInset = useHeroTopInset();
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGES.length - 1;
  // Prefetches, so that Sign in opens with its provider buttons.
  useAppConfig();

  const completeOnboarding = () => dispatch(onboardingCompleted());
  const showNextPage = () =>
    pagerRef.current.scrollTo({ x: (pageIndex + 1) * width });
  const handleScroll = ({ nativeEvent }) =>
    setPageIndex(Math.round(nativeEvent.contentOffset.x / width));

  return (
    <Screen hasHero>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
      >
        {PAGES.map(({ key, image }, index) => (
          <View
            key={key}
            aria-hidden={index !== pageIndex}
            style={[styles.page, { width }]}
          >
            <View style={styles.imageFrame}>
              <Image
                aria-hidden
                source={image}
                resizeMode="cover"
                style={styles.image}
              />
              <ImageGradient topOpacity={0.4} bottomOpacity={0} />
            </View>
            <View style={styles.intro}>
              <PageIntro
                title={t(`welcome.${key}.title`)}
                message={t(`welcome.${key}.message`)}
                align="center"
              />
            </View>
          </View>
        ))}
      </ScrollView>

      <Column gap="xl" style={styles.controls}>
        <Row gap="sm" justify="center">
          {PAGES.map(({ key }, index) => (
            <View
              key={key}
              style={[styles.dot, index === pageIndex && styles.currentDot]}
            />
          ))}
        </Row>
        <Button
          title={t(isLastPage ? "welcome.start" : "common.next")}
          onPress={isLastPage ? completeOnboarding : showNextPage}
        />
      </Column>

      {!isLastPage && (
        <Button
          title={t("welcome.skip")}
          variant="secondary"
          isSmall
          onPress={completeOnboarding}
          style={[styles.skipButton, { top: topInset + spacing.sm }]}
        />
      )}
    </Screen>
  );
};

const useStyles = createThemedStyles((colors) => ({
  page: { height: "100%" },
  imageFrame: {
    flex: 1,
    overflow: "hidden",
    borderBottomLeftRadius: spacing.xxl,
    borderBottomRightRadius: spacing.xxl,
  },
  image: { position: "absolute", width: "100%", height: "100%" },
  intro: {
    minHeight: 166,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
  },
  controls: { padding: spacing.lg },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  currentDot: { width: 24, backgroundColor: colors.primary },
  skipButton: { position: "absolute", right: spacing.lg },
}));

export default WelcomeScreen;
