import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { sizes, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import OptionList from "@components/OptionList";
import Row from "@components/Row";
import Sheet from "@components/sheets/Sheet";
import Touchable from "@components/Touchable";
import { useSheet } from "@hooks/useSheet";

/** A label with its selected option, which opens the OptionList in a sheet. `isMissing` asks for a choice. */
const SelectRow = ({
  label,
  description,
  options,
  value,
  isMissing = false,
  isDisabled,
  onChange,
}) => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const valueText = isMissing
    ? t("common.choose")
    : options.find((option) => option.value === value).title;
  const valueColor = value === null ? "textSecondary" : "text";

  function selectOption(selectedValue) {
    sheet.close();
    onChange(selectedValue);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        disabled={isDisabled}
        onPress={sheet.open}
      >
        <Row gap="sm" style={styles.row}>
          <Row justify="space-between" style={styles.texts}>
            <AppText color="textSecondary">{label}</AppText>
            <AppText
              weight="medium"
              color={isMissing ? "error" : valueColor}
              numberOfLines={2}
            >
              {valueText}
            </AppText>
          </Row>
          <Icon icon={ChevronDown} size={16} color="textSecondary" />
        </Row>
      </Touchable>
      <Sheet sheet={sheet} title={label}>
        {Boolean(description) && (
          <AppText color="textSecondary">{description}</AppText>
        )}
        <OptionList
          label={label}
          options={options}
          value={value}
          onChange={selectOption}
        />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  // A value that does not fit moves below the label.
  texts: { flex: 1, flexWrap: "wrap", rowGap: 0 },
});

export default SelectRow;
