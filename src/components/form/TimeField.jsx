import { useTranslation } from "react-i18next";
import Clock from "lucide-react-native/icons/clock";
import Icon from "../Icon";
import TextField from "./TextField";

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** No hour starts with a digit above 2, so "930" becomes "09:30". */
const getTimeMask = (text) => [
  /^[3-9]/.test(text) ? "0" : /\d/,
  /\d/,
  ":",
  /\d/,
  /\d/,
];

/** The form's value is "HH:mm". */
const TimeField = ({ validate, ...fieldProps }) => {
  const { t } = useTranslation();

  const validateTime = (time, formValues) =>
    TIME_PATTERN.test(time)
      ? validate?.(time, formValues)
      : t("errors.TIME_INVALID");

  return (
    <TextField
      mask={getTimeMask}
      inputMode="numeric"
      placeholder={t("formats.timePlaceholder")}
      validate={validateTime}
      trailing={<Icon icon={Clock} color="textSecondary" />}
      {...fieldProps}
    />
  );
};

export default TimeField;
