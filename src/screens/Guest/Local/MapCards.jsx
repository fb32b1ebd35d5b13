import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Navigation from "lucide-react-native/icons/navigation";
import images from "@assets/images";
import { radii, shadows, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import ContentImage from "@components/ContentImage";
import IconButton from "@components/IconButton";
import Touchable from "@components/Touchable";
import { useExternalApps } from "@hooks/useExternalApps";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import { getPosition } from "@utils/positions";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import TipImage from "@screens/common/Tips/TipImage";
import { formatTipDistance } from "./tipDistances";

// Larger text would make the card cover the selected pin.
const MAX_FONT_SCALE = 1.4;

const DestinationCard = ({ image, title, detailLines, position, onPress }) => {
  const { t } = useTranslation();
  const { openDirections } = useExternalApps();
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        {!isNarrowLayout && image}
        <Column gap="xs" isFlexible>
          <AppText
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          {detailLines.filter(Boolean).map((line, index) => (
            <AppText
              key={index}
              variant="small"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {line}
            </AppText>
          ))}
        </Column>
      </Touchable>
      <IconButton
        icon={Navigation}
        label={t("map.directions")}
        variant="primary"
        onPress={() => openDirections({ ...position, title })}
      />
    </Card>
  );
};

export const TipMapCard = ({ tip, locationStatus }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = joinDetails([
    t(`tip.categories.${tip.category}`),
    formatTipDistance(tip, locationStatus),
  ]);

  return (
    <DestinationCard
      image={<TipImage tip={tip} style={styles.image} />}
      title={tip.title}
      detailLines={[summary, tip.openingNotes]}
      position={tip.position}
      onPress={() =>
        navigation.navigate(routeNames.tipDetail, { tipId: tip.id })
      }
    />
  );
};

export const HostelMapCard = ({ hostel }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // Home shows the full size, so that is the one that the phone has offline.
  const image = (
    <ContentImage
      imageUrl={hostel.coverImageUrl}
      size="full"
      defaultImage={images.defaultHostelCover}
      style={styles.image}
    />
  );

  return (
    <DestinationCard
      image={image}
      title={hostel.name}
      detailLines={[hostel.address ?? t("map.yourHostel")]}
      position={getPosition(hostel)}
      onPress={() => navigation.navigate(routeNames.houseGuide)}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    boxShadow: shadows.raised,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  image: { width: "28%", aspectRatio: 1, borderRadius: radii.input },
});
