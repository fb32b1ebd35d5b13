import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { sizes, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Touchable from "@components/Touchable";
import { useFormField } from "@hooks/useFormField";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import RatingStar from "./RatingStar";
import { SCORES } from "./scorePresentation";

/** An optional rating. Pressing the selected star again clears it. */
const RatingField = ({ name, label }) => {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const { value, onChange } = useFormField({ name });

  return (
    <View style={styles.row}>
      <AppText
        weight="medium"
        style={isNarrowLayout ? styles.fullWidthLabel : styles.label}
      >
        {label}
      </AppText>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.stars, isNarrowLayout && styles.fullWidthStars]}
      >
        {SCORES.map((score) => (
          <Touchable
            key={score}
            role="radio"
            aria-checked={score === value}
            aria-label={`${label}: ${t("feedback.score", { score })}`}
            onPress={() => onChange(score === value ? null : score)}
            style={styles.star}
          >
            <RatingStar size={28} isFilled={score <= value} />
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The stars move below a label that does not fit beside them.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: spacing.sm,
  },
  label: {
    flexShrink: 1,
    minWidth: 90,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  fullWidthLabel: { width: "100%", paddingTop: spacing.xs },
  stars: { flexDirection: "row", marginHorizontal: -spacing.sm },
  fullWidthStars: { flexGrow: 1, justifyContent: "space-between" },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});

export default RatingField;
