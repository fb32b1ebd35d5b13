import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";
import times from "lodash/times";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { radii, sizes, spacing } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";
import { addDays, formatFullDate } from "@utils/dates";
import moment from "@utils/moment";
import AppText from "./AppText";
import IconButton from "./IconButton";
import Row from "./Row";
import Touchable from "./Touchable";

// From Monday. Sunday is 0.
const WEEKDAY_INDEXES = [1, 2, 3, 4, 5, 6, 0];
// The weekday names and six weeks. A fixed height keeps the arrows in one position from month to month.
const MAX_ROW_COUNT = 7;

const DayButton = ({ date, dayNumber, isSelected, isDisabled, onSelect }) => {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-label={formatFullDate(date)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.cell, isDisabled && styles.disabledCell]}
    >
      <View style={[styles.day, isSelected && styles.selectedDay]}>
        <AppText
          color={isSelected ? "onPrimary" : "text"}
          maxFontSizeMultiplier={1.4}
        >
          {dayNumber}
        </AppText>
      </View>
    </Touchable>
  );
};

/** `value`, `minDate` and `maxDate` are calendar dates. */
const MonthCalendar = ({ value, minDate, maxDate, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [month, setMonth] = useState(() =>
    moment.utc(value || minDate).startOf("month"),
  );
  const dates = times(month.daysInMonth(), (index) => addDays(month, index));

  const addMonths = (monthCount) =>
    setMonth(month.clone().add(monthCount, "months"));

  return (
    <View>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t("time.previousMonth")}
          variant="plain"
          onPress={() => addMonths(-1)}
        />
        <AppText variant="heading">{month.format("MMMM YYYY")}</AppText>
        <IconButton
          icon={ChevronRight}
          label={t("time.nextMonth")}
          variant="plain"
          onPress={() => addMonths(1)}
        />
      </Row>

      <View style={styles.grid}>
        {WEEKDAY_INDEXES.map((weekdayIndex) => (
          <View key={weekdayIndex} aria-hidden style={styles.cell}>
            <AppText
              variant="small"
              weight="medium"
              color="textSecondary"
              maxFontSizeMultiplier={1.4}
            >
              {moment.weekdaysMin(weekdayIndex)}
            </AppText>
          </View>
        ))}
        {times(WEEKDAY_INDEXES.indexOf(month.day()), (index) => (
          <View key={index} style={styles.cell} />
        ))}
        {dates.map((date, index) => (
          <DayButton
            key={date}
            date={date}
            dayNumber={index + 1}
            isSelected={date === value}
            isDisabled={date < minDate || date > maxDate}
            onSelect={onChange}
          />
        ))}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  grid: {
    // Seven touch targets need part of the margin on a screen that is 320 wide.
    marginHorizontal: -spacing.md,
    height: MAX_ROW_COUNT * sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "flex-start",
  },
  cell: {
    width: "14.28%",
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  day: {
    width: 40,
    height: 40,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  selectedDay: { backgroundColor: colors.primary },
  disabledCell: { opacity: 0.3 },
}));

export default MonthCalendar;
