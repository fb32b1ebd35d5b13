import { StyleSheet, View } from "react-native";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Beer from "lucide-react-native/icons/beer";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import Landmark from "lucide-react-native/icons/landmark";
import Mountain from "lucide-react-native/icons/mountain";
import Utensils from "lucide-react-native/icons/utensils";
import { spacing } from "@assets/scales";
import ChipGroup from "@components/ChipGroup";

const SUGGESTION_ICONS = {
  dinner: Utensils,
  drinks: Beer,
  sightseeing: Landmark,
  hike: Mountain,
  taxi: CarTaxiFront,
};

/** Chips that fill the form's `title`. They are hidden for a typed title, which a tap would replace. */
const TitleSuggestions = () => {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const title = useWatch({ name: "title" });
  const options = Object.entries(SUGGESTION_ICONS).map(([key, icon]) => {
    const label = t(`newActivity.suggestions.${key}`);
    return { value: label, label, icon };
  });

  if (title && !options.some(({ value }) => value === title)) {
    return null;
  }
  return (
    <View style={styles.fullWidth}>
      <ChipGroup
        label={t("newActivity.suggestionsLabel")}
        options={options}
        value={title}
        onChange={(value) => setValue("title", value, { shouldValidate: true })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});

export default TitleSuggestions;
