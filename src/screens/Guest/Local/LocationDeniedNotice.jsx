import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import LocateOff from "lucide-react-native/icons/locate-off";
import { shadows, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import Icon from "@components/Icon";
import IconTile from "@components/IconTile";
import { useDevice } from "@hooks/useDevice";

const LocationDeniedNotice = () => {
  const { t } = useTranslation();
  const { links } = useDevice();

  return (
    <Card onPress={links.openSettings} style={styles.card}>
      <IconTile icon={LocateOff} />
      <Column isFlexible>
        <AppText variant="small">{t("local.locationDenied")}</AppText>
        <AppText variant="small" weight="bold" color="info">
          {t("common.settings")}
        </AppText>
      </Column>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.md,
    boxShadow: shadows.raised,
  },
});

export default LocationDeniedNotice;
