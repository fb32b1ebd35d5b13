import { useTranslation } from "react-i18next";
import Check from "lucide-react-native/icons/check";
import { useSkipSetupStepMutation } from "@api";
import Button from "@components/Button";
import Card from "@components/Card";
import Column from "@components/Column";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import Row from "@components/Row";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import QueryContent, { getVisibleData } from "@components/states/QueryContent";
import RowListSkeleton from "@components/states/RowListSkeleton";
import Skeleton from "@components/states/Skeleton";
import TextButton from "@components/TextButton";
import { useCurrentHostel } from "@hooks/useAccount";
import SetupProgress from "./SetupProgress";
import { SETUP_STEPS } from "./setupSteps";
import { useSetupChecklist } from "./useSetupChecklist";

function getStepPresentation({ name, isCompleted, isSkipped }) {
  const { icon } = SETUP_STEPS[name];
  if (isCompleted) {
    return { icon: Check, tone: "success", subtitleKey: "common.done" };
  }
  if (isSkipped) {
    return { icon, tone: "neutral", subtitleKey: "setup.skipped" };
  }
  return { icon, tone: "info", subtitleKey: `setup.steps.${name}.description` };
}

const StepRow = ({ step, isNext, onPress }) => {
  const { t } = useTranslation();
  const hostel = useCurrentHostel();
  const [skipSetupStep] = useSkipSetupStepMutation();
  const { icon, tone, subtitleKey } = getStepPresentation(step);
  const title = t(`setup.steps.${step.name}.title`);

  return (
    <Row gap="sm">
      <Column isFlexible>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          subtitle={t(subtitleKey)}
          trailing={isNext ? null : undefined}
          onPress={onPress}
        />
      </Column>
      {isNext && (
        <TextButton
          title={t("setup.skip")}
          accessibilityLabel={t("setup.skipStep", { step: title })}
          variant="small"
          requiresConnection
          onPress={() =>
            skipSetupStep({ id: hostel.id, stepName: step.name }).unwrap()
          }
        />
      )}
    </Row>
  );
};

const ChecklistSkeleton = () => (
  <Column gap="xl">
    <Skeleton height={74} />
    <RowListSkeleton />
  </Column>
);

const SetupChecklistScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { query, nextStep } = useSetupChecklist();

  const openStep = ({ name }) =>
    navigation.navigate(SETUP_STEPS[name].routeName);

  const footerButton = nextStep ? (
    <Button title={t("common.continue")} onPress={() => openStep(nextStep)} />
  ) : (
    <Button title={t("common.done")} onPress={navigation.goBack} />
  );

  return (
    <Screen
      title={t("setup.title")}
      footer={getVisibleData(query) && footerButton}
    >
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<ChecklistSkeleton />}>
          {({ steps }) => (
            <>
              <Card tone="info">
                <SetupProgress
                  title={t(
                    nextStep ? "setup.heading" : "setup.completedHeading",
                  )}
                  steps={steps}
                />
              </Card>
              <RowGroup>
                {steps.map((step) => (
                  <StepRow
                    key={step.name}
                    step={step}
                    isNext={step === nextStep}
                    onPress={() => openStep(step)}
                  />
                ))}
              </RowGroup>
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default SetupChecklistScreen;
