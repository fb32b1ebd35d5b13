import { useTranslation } from "react-i18next";
import TextField from "@components/form/TextField";

const DisplayNameField = ({ onSubmit }) => {
  const { t } = useTranslation();

  return (
    <TextField
      name="displayName"
      label={t("displayName.label")}
      description={t("displayName.visibility")}
      isRequired
      maxLength={60}
      autoFocus
      autoComplete="name"
      autoCapitalize="words"
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
};

export default DisplayNameField;
