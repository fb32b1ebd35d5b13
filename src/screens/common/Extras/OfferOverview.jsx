import { View } from "react-native";
import { useTranslation } from "react-i18next";
import { radii, shadows, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Badge from "@components/Badge";
import Column from "@components/Column";
import ImageGradient from "@components/ImageGradient";
import BackButton from "@components/screen/BackButton";
import HeroScrollView from "@components/screen/HeroScrollView";
import { useHeroTopInset } from "@hooks/useHeroTopInset";
import { createThemedStyles } from "@hooks/useTheme";
import OfferImage from "./OfferImage";

const PICTURE_HEIGHT = 250;

/** The content of a Screen with `hasHero`: the offer's picture and description, then `children`. */
const OfferOverview = ({ offer, onRefresh, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const topInset = useHeroTopInset();

  return (
    <>
      <HeroScrollView onRefresh={onRefresh}>
        <OfferImage
          kind={offer.kind}
          imageUrl={offer.imageUrl}
          size="full"
          style={{ height: PICTURE_HEIGHT + topInset }}
        >
          <ImageGradient bottomOpacity={0} />
        </OfferImage>
        <Column gap="lg" style={styles.panel}>
          <Column gap="sm" align="flex-start">
            <Badge tone="info" label={t(`offer.kinds.${offer.kind}`)} />
            <AppText variant="title" role="heading">
              {offer.title}
            </AppText>
            {Boolean(offer.body) && (
              <AppText color="textSecondary">{offer.body}</AppText>
            )}
          </Column>
          {children}
        </Column>
      </HeroScrollView>
      <View style={[styles.backButton, { top: topInset + spacing.sm }]}>
        <BackButton variant="overImage" />
      </View>
    </>
  );
};

const useStyles = createThemedStyles((colors) => ({
  panel: {
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  backButton: {
    position: "absolute",
    left: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
}));

export default OfferOverview;
