import { useTranslation } from "react-i18next";
import Check from "lucide-react-native/icons/check";
import { useCompleteSetupStepMutation } from "@api";
import Button from "@components/Button";
import Card from "@components/Card";
import Column from "@components/Column";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import Row from "@components/Row";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import QueryContent from "@components/states/QueryContent";
import RowListSkeleton from "@components/states/RowListSkeleton";
import TextButton from "@components/TextButton";
import { useCurrentHostel } from "@hooks/useAccount";
import SetupProgress from "./SetupProgress";
import { SETUP_STEPS } from "./setupSteps";
import { useSetupChecklist } from "./useSetupChecklist";

const StepRow = ({ step: { name, isCompleted }, onPress }) => {
  const { t } = useTranslation();
  const hostel = useCurrentHostel();
  const [completeSetupStep] = useCompleteSetupStepMutation();
  const title = t(`setup.steps.${name}.title`);

  return (
    <Row gap="sm">
      <Column isFlexible>
        <ListRow
          leading={
            isCompleted ? (
              <IconTile icon={Check} tone="success" />
            ) : (
              <IconTile icon={SETUP_STEPS[name].icon} />
            )
          }
          title={title}
          subtitle={t(
            isCompleted ? "common.done" : `setup.steps.${name}.description`,
          )}
          trailing={null}
          onPress={onPress}
        />
      </Column>
      {!isCompleted && (
        <TextButton
          title={t("setup.skip")}
          accessibilityLabel={t("setup.skipStep", { step: title })}
          variant="small"
          onPress={() =>
            completeSetupStep({ id: hostel.id, stepName: name }).unwrap()
          }
        />
      )}
    </Row>
  );
};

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
    <Screen title={t("setup.title")} footer={query.currentData && footerButton}>
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<RowListSkeleton />}>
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
