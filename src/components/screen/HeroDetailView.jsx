import { StyleSheet, useWindowDimensions } from "react-native";
import { radii, spacing } from "@assets/scales";
import { useHeroTopInset } from "@hooks/useHeroTopInset";
import { createThemedStyles } from "@hooks/useTheme";
import Column from "../Column";
import ContentImage from "../ContentImage";
import ImageGradient from "../ImageGradient";
import Skeleton from "../states/Skeleton";
import { HERO_HEADER_HEIGHT } from "./HeroHeader";
import HeroScrollView from "./HeroScrollView";

const PICTURE_HEIGHT_RATIO = 0.29;

export const HeroDetailSkeleton = () => (
  <Column gap="md">
    <Skeleton height={190} />
    <Skeleton width="65%" height={28} />
    <Skeleton />
    <Skeleton />
    <Skeleton width="40%" />
  </Column>
);

/** The content of a Screen with `hasHero`: a picture with a back button, then `children` on a panel. */
const HeroDetailView = ({
  title,
  imageUrl,
  defaultImage,
  onRefresh,
  children,
}) => {
  const styles = useStyles();
  const topInset = useHeroTopInset();
  const pictureHeight = Math.round(
    useWindowDimensions().height * PICTURE_HEIGHT_RATIO,
  );

  return (
    <HeroScrollView
      title={title}
      opaqueHeaderOffset={pictureHeight - radii.sheet - HERO_HEADER_HEIGHT}
      onRefresh={onRefresh}
    >
      {/* The cached list picture shows until the full one has loaded, and offline. */}
      <ContentImage
        imageUrl={imageUrl}
        defaultImage={defaultImage}
        style={{ height: topInset + pictureHeight }}
      >
        <ContentImage
          imageUrl={imageUrl}
          size="full"
          style={[StyleSheet.absoluteFill, styles.fullPicture]}
        />
        <ImageGradient bottomOpacity={0} />
      </ContentImage>
      <Column gap="lg" style={styles.panel}>
        {children}
      </Column>
    </HeroScrollView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  fullPicture: { backgroundColor: colors.transparent },
  panel: {
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));

export default HeroDetailView;
