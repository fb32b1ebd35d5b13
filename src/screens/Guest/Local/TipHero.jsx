import { spacing } from "@assets/scales";
import ContentImage from "@components/ContentImage";
import ImageGradient from "@components/ImageGradient";
import BackButton from "@components/screen/BackButton";
import { useHeroTopInset } from "@hooks/useHeroTopInset";
import { createThemedStyles } from "@hooks/useTheme";
import TipImage from "../../common/Tips/TipImage";

const HEIGHT = 210;

/** The prefetched list picture lies below the full one, and stays visible when that cannot load. */
const TipHero = ({ tip }) => {
  const styles = useStyles();
  const topInset = useHeroTopInset();
  const size = { height: topInset + HEIGHT, paddingTop: topInset + spacing.sm };

  return (
    <TipImage tip={tip}>
      <ContentImage
        imageUrl={tip.imageUrl}
        size="full"
        style={[styles.fullImage, size]}
      >
        <ImageGradient bottomOpacity={0} />
        <BackButton variant="overImage" />
      </ContentImage>
    </TipImage>
  );
};

const useStyles = createThemedStyles((colors) => ({
  fullImage: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.transparent,
  },
}));

export default TipHero;
