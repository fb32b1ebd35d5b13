import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { sizes, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Card from "@components/Card";
import Column from "@components/Column";
import Icon from "@components/Icon";
import Row from "@components/Row";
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
      <Row>
        <Column isFlexible>
          <AppText variant="small" color="textSecondary">
            {t("setup.next", { step: t(`setup.steps.${nextStep.name}.title`) })}
          </AppText>
        </Column>
        <Button
          title={t("common.continue")}
          isSmall
          onPress={() =>
            navigation.navigate(SETUP_STEPS[nextStep.name].routeName)
          }
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  progress: { minHeight: sizes.touchTarget },
});

export default SetupProgressCard;
