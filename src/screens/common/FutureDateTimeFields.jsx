import DateField from "@components/form/DateField";
import FieldRow from "@components/form/FieldRow";
import TimeField from "@components/form/TimeField";
import { useCurrentHostel } from "@hooks/useAccount";
import {
  addDays,
  formatRelativeDate,
  getInstant,
  getLocalDate,
} from "@utils/dates";

// The server refuses a time more than a year ahead.
const MAX_DAYS_AHEAD = 364;

/** The form's `date` and `time` fields, which together must be a future time at the hostel. */
const FutureDateTimeFields = ({
  dateLabel,
  timeLabel,
  pastTimeMessage,
  nextFieldName,
}) => {
  const { timezone } = useCurrentHostel();
  const today = getLocalDate(timezone);

  const validateTime = (time, { date }) =>
    Date.parse(getInstant({ date, time, timezone })) > Date.now() ||
    pastTimeMessage;

  return (
    <FieldRow>
      <DateField
        name="date"
        label={dateLabel}
        minDate={today}
        maxDate={addDays(today, MAX_DAYS_AHEAD)}
        formatValue={(date) => formatRelativeDate(date, timezone)}
        isRequired
      />
      <TimeField
        name="time"
        label={timeLabel}
        isRequired
        validate={validateTime}
        nextFieldName={nextFieldName}
      />
    </FieldRow>
  );
};

export default FutureDateTimeFields;
