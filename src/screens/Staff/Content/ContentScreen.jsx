import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import images from "@assets/images";
import offerImages from "@assets/offerImages";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import ContentImage from "@components/ContentImage";
import Icon from "@components/Icon";
import Row from "@components/Row";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import { useIsLargeText } from "@hooks/useIsLargeText";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import routeNames from "@utils/routeNames";

const SECTIONS = [
  {
    name: "offers",
    image: offerImages.tour,
    routeName: routeNames.managedOfferList,
  },
  {
    name: "deals",
    image: offerImages.other,
    routeName: routeNames.managedDealList,
  },
  {
    name: "tips",
    image: images.onboardingExplore,
    routeName: routeNames.managedTipList,
  },
  {
    name: "feedbackForms",
    image: images.onboardingCheckIn,
    routeName: routeNames.feedbackFormList,
  },
];

const SectionCard = ({ name, image, onPress }) => {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <Card onPress={onPress} style={[styles.card, !isStacked && styles.row]}>
      <ContentImage
        defaultImage={image}
        style={isStacked ? styles.topImage : styles.sideImage}
      />
      <Row gap="sm" style={[styles.body, !isStacked && styles.sideBody]}>
        <Column gap="xs" isFlexible>
          <AppText variant="heading">{t(`content.${name}.title`)}</AppText>
          <AppText variant="small" color="textSecondary">
            {t(`content.${name}.description`)}
          </AppText>
        </Column>
        {!isNarrowLayout && (
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        )}
      </Row>
    </Card>
  );
};

const ContentScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <Screen title={t("content.title")}>
      <ScreenScrollView>
        <AppText color="textSecondary">{t("content.intro")}</AppText>
        <Column gap="md" style={styles.list}>
          {SECTIONS.map(({ name, image, routeName }) => (
            <SectionCard
              key={name}
              name={name}
              image={image}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </Column>
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: "hidden" },
  row: { flexDirection: "row" },
  topImage: { height: 110 },
  sideImage: { width: "32%" },
  body: { padding: spacing.md },
  sideBody: { flex: 1 },
});

export default ContentScreen;
