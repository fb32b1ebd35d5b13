import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { sizes, spacing } from "@assets/scales";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Card from "@components/Card";
import Icon from "@components/Icon";
import Touchable from "@components/Touchable";
import routeNames from "@utils/routeNames";
import SetupProgress from "./SetupProgress";
import { SETUP_STEPS } from "./setupSteps";
import { useSetupChecklist } from "./useSetupChecklist";

/** Renders nothing once every step is completed or skipped. */
const SetupProgressCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, nextStep } = useSetupChecklist();
  if (!nextStep) {
    return null;
  }

  return (
    <Card tone="info" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate(routeNames.setupChecklist)}
        style={styles.progress}
      >
        <SetupProgress
          title={t("setup.heading")}
          steps={query.currentData.steps}
          trailing={
            <Icon icon={ChevronRight} size={18} color="textSecondary" />
          }
        />
      </Touchable>
      <ActionRow
        action={
          <Button
            title={t("common.continue")}
            isSmall
            onPress={() =>
              navigation.navigate(SETUP_STEPS[nextStep.name].routeName)
            }
          />
        }
      >
        <AppText variant="small" color="textSecondary">
          {t("setup.next", { step: t(`setup.steps.${nextStep.name}.title`) })}
        </AppText>
      </ActionRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  progress: { minHeight: sizes.touchTarget },
});

export default SetupProgressCard;
