import { useEffect, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { radii, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import CountBadge from "@components/CountBadge";
import Touchable from "@components/Touchable";
import { createThemedStyles } from "@hooks/useTheme";
import { formatStayDate } from "@utils/dates";
import moment from "@utils/moment";

const DayTile = ({
  day: { date, caption, isDisabled, badgeCount },
  isSelected,
  ...touchableProps
}) => {
  const styles = useStyles();
  const selectedColor = isSelected ? "onPrimary" : undefined;
  const dayColor = isDisabled ? "textSecondary" : "text";

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatStayDate(date)}, ${caption}`}
      disabled={isDisabled}
      {...touchableProps}
      style={[
        styles.tile,
        isDisabled && styles.disabledTile,
        isSelected && styles.selectedTile,
      ]}
    >
      <AppText variant="caption" color={selectedColor ?? "textSecondary"}>
        {moment.utc(date).format("ddd")}
      </AppText>
      <AppText variant="title" color={selectedColor ?? dayColor}>
        {moment.utc(date).date()}
      </AppText>
      <AppText variant="caption" color={selectedColor ?? "textSecondary"}>
        {caption}
      </AppText>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
};

/**
 * Selects one of `days`, each `{ date, caption, isDisabled?, badgeCount? }`.
 * It scrolls from edge to edge with its own screen margin, and centres the selected day.
 */
const DayPicker = ({ days, value, onChange, label, style }) => {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isAnimated = !useReducedMotion();
  const scrollViewRef = useRef(null);
  const [centersByDate, setCentersByDate] = useState({});
  const selectedCenter = centersByDate[value];

  useEffect(() => {
    if (selectedCenter) {
      scrollViewRef.current.scrollTo({
        x: Math.max(0, selectedCenter - width / 2),
        animated: isAnimated,
      });
    }
  }, [isAnimated, selectedCenter, width]);

  const storeCenter = (date, layout) =>
    setCentersByDate((centers) => ({
      ...centers,
      [date]: layout.x + layout.width / 2,
    }));

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {days.map((day) => (
          <DayTile
            key={day.date}
            day={day}
            isSelected={day.date === value}
            onPress={() => onChange(day.date)}
            onLayout={({ nativeEvent }) =>
              storeCenter(day.date, nativeEvent.layout)
            }
          />
        ))}
      </View>
    </ScrollView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  group: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  tile: {
    minWidth: 76,
    alignItems: "center",
    padding: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  disabledTile: {
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  badge: { position: "absolute", top: spacing.xs, right: spacing.xs },
}));

export default DayPicker;
