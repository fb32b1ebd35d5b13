import { useTranslation } from "react-i18next";
import { Calendar } from "react-native-calendars";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { radii, sizes } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";
import { formatFullDate } from "@utils/dates";
import moment from "@utils/moment";
import AppText from "./AppText";
import Column from "./Column";
import IconButton from "./IconButton";
import Row from "./Row";
import Touchable from "./Touchable";

const CALENDAR_THEME = {
  calendarBackground: "transparent",
  weekVerticalMargin: 1,
};
// Sunday is 0.
const WEEKDAY_INDEXES = [1, 2, 3, 4, 5, 6, 0];

const MonthHeader = ({ month, addMonth }) => {
  const { t } = useTranslation();

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t("time.previousMonth")}
          variant="plain"
          onPress={() => addMonth(-1)}
        />
        <AppText variant="heading">
          {moment.utc(month.getTime()).format("MMMM YYYY")}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t("time.nextMonth")}
          variant="plain"
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap="xs" aria-hidden>
        {WEEKDAY_INDEXES.map((weekdayIndex) => (
          <Column key={weekdayIndex} isFlexible>
            <AppText
              variant="small"
              weight="medium"
              color="textSecondary"
              align="center"
              allowFontScaling={false}
            >
              {moment.weekdaysMin(weekdayIndex)}
            </AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
};

const DayButton = ({ date, state, marking, onPress }) => {
  const styles = useStyles();
  const isSelected = Boolean(marking?.selected);
  const isDisabled = state === "disabled";

  return (
    <Touchable
      role="radio"
      aria-label={formatFullDate(date.dateString)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={[
        styles.day,
        isSelected && styles.selectedDay,
        isDisabled && styles.disabledDay,
      ]}
    >
      <AppText
        color={isSelected ? "onPrimary" : "text"}
        maxFontSizeMultiplier={1.4}
      >
        {date.day}
      </AppText>
    </Touchable>
  );
};

/** `value`, `minDate` and `maxDate` are calendar dates. */
const MonthCalendar = ({ value, minDate, maxDate, onChange }) => (
  <Calendar
    initialDate={value || minDate}
    minDate={minDate}
    maxDate={maxDate}
    firstDay={WEEKDAY_INDEXES[0]}
    hideExtraDays
    markedDates={{ [value]: { selected: true } }}
    theme={CALENDAR_THEME}
    customHeader={MonthHeader}
    dayComponent={DayButton}
    onDayPress={({ dateString }) => onChange(dateString)}
  />
);

const useStyles = createThemedStyles((colors) => ({
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  selectedDay: { backgroundColor: colors.primary },
  disabledDay: { opacity: 0.3 },
}));

export default MonthCalendar;
