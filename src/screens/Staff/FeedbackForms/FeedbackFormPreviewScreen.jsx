import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import FeedbackFields from "@screens/common/Feedback/FeedbackFields";

const FeedbackFormPreviewScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { trigger, questions } = route.params;
  const form = useForm();

  return (
    <Screen
      title={t("feedbackForms.preview")}
      footer={
        <Button
          title={t("feedbackForms.closePreview")}
          variant="secondary"
          onPress={navigation.goBack}
        />
      }
    >
      <ScreenScrollView>
        <FormProvider {...form}>
          <FeedbackFields
            title={t(`feedback.titles.${trigger}`)}
            questions={questions}
          />
        </FormProvider>
      </ScreenScrollView>
    </Screen>
  );
};

export default FeedbackFormPreviewScreen;
