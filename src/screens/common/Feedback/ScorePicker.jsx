import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { radii } from "@assets/scales";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import Row from "@components/Row";
import Touchable from "@components/Touchable";
import { useTheme } from "@hooks/useTheme";
import { SCORE_PRESENTATIONS, SCORES } from "./scorePresentation";

const ScoreOption = ({ score, isSelected, background, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View
        style={[
          styles.face,
          { backgroundColor: colors[isSelected ? "rating" : background] },
        ]}
      >
        <Icon
          icon={SCORE_PRESENTATIONS[score].icon}
          size={30}
          strokeWidth={1.75}
          color={isSelected ? "black" : "textSecondary"}
        />
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? "bold" : "regular"}
        color={isSelected ? "text" : "textSecondary"}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
      >
        {t(`feedback.scoreNames.${score}`)}
      </AppText>
    </Touchable>
  );
};

/** Five faces for the overall score. `background` is the colour name of an unselected face. */
const ScorePicker = ({ value, onChange, background = "surface" }) => {
  const { t } = useTranslation();

  return (
    <Row
      gap="sm"
      justify="space-between"
      role="radiogroup"
      aria-label={t("feedback.overall")}
    >
      {SCORES.map((score) => (
        <ScoreOption
          key={score}
          score={score}
          isSelected={score === value}
          background={background}
          onPress={() => onChange(score)}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  option: { flex: 1, maxWidth: 60, alignItems: "center", gap: 6 },
  face: {
    width: "100%",
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});

export default ScorePicker;
