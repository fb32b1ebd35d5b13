import { useTranslation } from "react-i18next";
import { Calendar, LocaleConfig } from "react-native-calendars";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import fonts from "@assets/fonts";
import { useTheme } from "@hooks/useTheme";
import moment from "@utils/moment";
import Icon from "./Icon";

/** react-native-calendars reads month and day names from a global setting. */
function applyCalendarLanguage(language) {
  LocaleConfig.locales[language] = {
    monthNames: moment.months(),
    monthNamesShort: moment.monthsShort(),
    dayNames: moment.weekdays(),
    dayNamesShort: moment.weekdaysShort(),
  };
  LocaleConfig.defaultLocale = language;
}

function createCalendarTheme(colors) {
  return {
    calendarBackground: colors.card,
    monthTextColor: colors.text,
    dayTextColor: colors.text,
    todayTextColor: colors.text,
    textSectionTitleColor: colors.textSecondary,
    textDisabledColor: colors.border,
    selectedDayBackgroundColor: colors.primary,
    selectedDayTextColor: colors.onPrimary,
    textDayFontFamily: fonts.regular,
    textDayHeaderFontFamily: fonts.medium,
    textMonthFontFamily: fonts.bold,
  };
}

const renderArrow = (direction) => (
  <Icon icon={direction === "left" ? ChevronLeft : ChevronRight} />
);

/** `value`, `minDate` and `maxDate` are calendar dates. */
const MonthCalendar = ({ value, minDate, maxDate, onChange }) => {
  const { i18n } = useTranslation();
  const { colors, colorScheme } = useTheme();
  applyCalendarLanguage(i18n.language);

  return (
    <Calendar
      // The calendar reads its theme only on mount.
      key={colorScheme}
      initialDate={value || minDate}
      minDate={minDate}
      maxDate={maxDate}
      firstDay={1}
      hideExtraDays
      markedDates={{ [value]: { selected: true } }}
      theme={createCalendarTheme(colors)}
      renderArrow={renderArrow}
      onDayPress={({ dateString }) => onChange(dateString)}
    />
  );
};

export default MonthCalendar;
