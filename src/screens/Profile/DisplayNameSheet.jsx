import { useTranslation } from "react-i18next";
import { useUpdateMeMutation } from "@api";
import FormSheet from "@components/form/FormSheet";
import { useMe } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import DisplayNameField from "@screens/common/DisplayNameField";

const DisplayNameSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const { user } = useMe();
  const [updateMe] = useUpdateMeMutation();

  const form = useApiForm({
    defaultValues: { displayName: user.displayName },
    async onSubmit(body) {
      await updateMe({ body }).unwrap();
      sheet.close();
    },
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t("profile.editName")}
      submitTitle={t("common.save")}
    >
      <DisplayNameField onSubmit={form.submit} />
    </FormSheet>
  );
};

export default DisplayNameSheet;
