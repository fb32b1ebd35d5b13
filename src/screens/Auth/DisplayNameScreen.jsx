import { useTranslation } from "react-i18next";
import { useUpdateMeMutation } from "@api";
import FormScreen from "@components/form/FormScreen";
import PageIntro from "@components/PageIntro";
import { useApiForm } from "@hooks/useApiForm";
import DisplayNameField from "@screens/common/DisplayNameField";

const DisplayNameScreen = () => {
  const { t } = useTranslation();
  const [updateMe] = useUpdateMeMutation();
  const form = useApiForm({
    draftKey: "displayName",
    defaultValues: { displayName: "" },
    onSubmit: (body) => updateMe({ body }).unwrap(),
  });

  return (
    <FormScreen form={form} submitTitle={t("common.continue")}>
      <PageIntro
        title={t("displayName.title")}
        message={t("displayName.message")}
      />
      <DisplayNameField onSubmit={form.submit} />
    </FormScreen>
  );
};

export default DisplayNameScreen;
