import { useTranslation } from "react-i18next";
import FieldFrame from "@components/form/FieldFrame";
import { useFormField } from "@hooks/useFormField";
import OptionList from "../OptionList";

const ROLES = ["staff", "manager"];

const RoleField = () => {
  const { t } = useTranslation();
  const field = useFormField({ name: "role", isRequired: true });
  const options = ROLES.map((role) => ({
    value: role,
    title: t(`roles.${role}`),
    subtitle: t(`team.roleDescriptions.${role}`),
  }));

  return (
    <FieldFrame field={field} label={t("team.role")}>
      <OptionList
        label={t("team.role")}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
};

export default RoleField;
