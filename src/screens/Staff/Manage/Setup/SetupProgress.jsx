import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import Column from "@components/Column";
import ProgressBar from "@components/ProgressBar";
import Row from "@components/Row";
import { isStepPending } from "./setupSteps";

const SetupProgress = ({ title, steps, trailing }) => {
  const { t } = useTranslation();
  // Skipped steps count, so that the bar can fill.
  const completedCount = steps.length - steps.filter(isStepPending).length;

  return (
    <Column gap="md">
      <Row gap="sm">
        <Column isFlexible>
          <AppText variant="heading">{title}</AppText>
        </Column>
        <AppText variant="small" weight="medium">
          {t("setup.progress", { completedCount, stepCount: steps.length })}
        </AppText>
        {trailing}
      </Row>
      <ProgressBar
        fraction={completedCount / steps.length}
        label={t("setup.progressLabel")}
      />
    </Column>
  );
};

export default SetupProgress;
