import { useTranslation } from "react-i18next";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useFormField } from "@hooks/useFormField";
import { useSheet } from "@hooks/useSheet";
import { formatStayDate } from "@utils/dates";
import AppText from "../AppText";
import Column from "../Column";
import Icon from "../Icon";
import MonthCalendar from "../MonthCalendar";
import Sheet from "../sheets/Sheet";
import { useInputBoxStyles } from "../TextBox";
import Touchable from "../Touchable";
import FieldFrame from "./FieldFrame";

/** Picks a calendar date from a sheet. */
const DateField = ({
  name,
  minDate,
  maxDate,
  formatValue = formatStayDate,
  isRequired,
  validate,
  ...frameProps
}) => {
  const { t } = useTranslation();
  const boxStyles = useInputBoxStyles();
  const field = useFormField({ name, isRequired, validate });
  const sheet = useSheet();
  const valueText = field.value ? formatValue(field.value) : t("common.choose");

  function selectDate(date) {
    field.onChange(date);
    sheet.close();
  }

  return (
    <FieldFrame field={field} {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${valueText}`}
        onPress={sheet.open}
        style={[
          boxStyles.box,
          boxStyles.row,
          field.errorMessage && boxStyles.invalid,
        ]}
      >
        <Column isFlexible>
          <AppText color={field.value ? "text" : "textSecondary"}>
            {valueText}
          </AppText>
        </Column>
        <Icon icon={CalendarDays} color="textSecondary" />
      </Touchable>
      <Sheet sheet={sheet} title={frameProps.label}>
        <MonthCalendar
          value={field.value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={selectDate}
        />
      </Sheet>
    </FieldFrame>
  );
};

export default DateField;
