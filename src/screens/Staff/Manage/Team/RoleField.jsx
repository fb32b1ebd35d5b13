import { useTranslation } from "react-i18next";
import OptionField from "@components/form/OptionField";

const ROLES = ["staff", "manager"];

const RoleField = () => {
  const { t } = useTranslation();

  const options = ROLES.map((role) => ({
    value: role,
    title: t(`roles.${role}`),
    subtitle: t(`team.roleDescriptions.${role}`),
  }));

  return <OptionField name="role" label={t("team.role")} options={options} />;
};

export default RoleField;
