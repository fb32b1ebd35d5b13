import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import Search from "lucide-react-native/icons/search";
import { spacing } from "@assets/scales";
import { useAnnouncement } from "@hooks/useAnnouncement";
import AppText from "../../AppText";
import Column from "../../Column";
import IconTile from "../../IconTile";

/** Smaller than EmptyState, whose text would be under the keyboard. */
const NoMatches = () => {
  const { t } = useTranslation();
  useAnnouncement(t("select.noMatchesTitle"));

  return (
    <Column gap="sm" align="center" style={styles.container}>
      <IconTile icon={Search} isRound />
      <AppText variant="heading" align="center">
        {t("select.noMatchesTitle")}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t("select.noMatchesMessage")}
      </AppText>
    </Column>
  );
};

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xl },
});

export default NoMatches;
