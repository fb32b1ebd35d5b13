import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useFormField } from "@hooks/useFormField";
import { useSheet } from "@hooks/useSheet";
import { formatStayDate } from "@utils/dates";
import MonthCalendar from "../MonthCalendar";
import Sheet from "../sheets/Sheet";
import FieldFrame from "./FieldFrame";
import PickerButton from "./PickerButton";

/** Picks a calendar date from a sheet. `onChange` is called with the date that the user picked. */
const DateField = ({
  name,
  minDate,
  maxDate,
  formatValue = formatStayDate,
  isRequired,
  validate,
  onChange,
  ...frameProps
}) => {
  const field = useFormField({ name, isRequired, validate });
  const sheet = useSheet();

  function selectDate(date) {
    field.onChange(date);
    onChange?.(date);
    sheet.close();
  }

  return (
    <FieldFrame field={field} {...frameProps}>
      <PickerButton
        label={frameProps.label}
        valueText={field.value && formatValue(field.value)}
        icon={CalendarDays}
        isInvalid={Boolean(field.errorMessage)}
        onPress={sheet.open}
      />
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
