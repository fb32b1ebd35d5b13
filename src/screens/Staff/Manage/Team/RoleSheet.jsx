import { useTranslation } from "react-i18next";
import { useUpdateTeamMemberMutation } from "@api";
import FormSheet from "@components/form/FormSheet";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import RoleField from "./RoleField";

const RoleSheet = ({ sheet, title, member }) => {
  const { t } = useTranslation();
  const hostel = useCurrentHostel();
  const [updateTeamMember] = useUpdateTeamMemberMutation();

  const form = useApiForm({
    defaultValues: { role: member.role },
    async onSubmit(body) {
      await updateTeamMember({
        id: hostel.id,
        userId: member.userId,
        body,
      }).unwrap();
      sheet.close();
    },
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={title}
      submitTitle={t("common.save")}
    >
      <RoleField />
    </FormSheet>
  );
};

export default RoleSheet;
