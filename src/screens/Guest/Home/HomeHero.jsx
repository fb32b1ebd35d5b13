import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import images from "@assets/images";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Column from "@components/Column";
import ContentImage from "@components/ContentImage";
import ImageGradient from "@components/ImageGradient";
import Row from "@components/Row";
import { useMe } from "@hooks/useAccount";
import { useHeroTopInset } from "@hooks/useHeroTopInset";
import AvatarButton from "@screens/common/AvatarButton";
import NotificationBell from "@screens/Notifications/NotificationBell";
import { getLocalHour } from "@utils/dates";
import { getFirstName } from "@utils/text";

/** How far the stay card reaches over the picture. */
export const HERO_OVERLAP = 40;
// A longer hostel name uses smaller type.
const MAX_DISPLAY_LENGTH = 24;
// Larger text would reach above the dark part of the gradient.
const MAX_TEXT_SCALE = 1.3;

function getDayPeriod(hour) {
  if (hour < 5 || hour >= 18) {
    return "evening";
  }
  return hour < 12 ? "morning" : "afternoon";
}

const HomeHero = ({ hostel }) => {
  const { t } = useTranslation();
  const { user } = useMe();
  const topInset = useHeroTopInset();
  const dayPeriod = getDayPeriod(getLocalHour(hostel.timezone));

  return (
    <ContentImage
      imageUrl={hostel.coverImageUrl}
      size="full"
      defaultImage={images.defaultHostelCover}
    >
      <ImageGradient />
      <Row
        gap="sm"
        justify="flex-end"
        style={[styles.actions, { marginTop: topInset }]}
      >
        <NotificationBell variant="overImage" />
        <AvatarButton isOverImage />
      </Row>
      <Column style={styles.titles}>
        <AppText
          weight="medium"
          color="white"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {t(`home.greeting.${dayPeriod}`, {
            name: getFirstName(user.displayName),
          })}
        </AppText>
        <AppText
          variant={
            hostel.name.length > MAX_DISPLAY_LENGTH ? "title" : "display"
          }
          role="heading"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          color="white"
        >
          {hostel.name}
        </AppText>
      </Column>
    </ContentImage>
  );
};

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  titles: {
    paddingHorizontal: spacing.lg,
    paddingTop: 56,
    paddingBottom: HERO_OVERLAP + spacing.md,
  },
});

export default HomeHero;
