import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useTranslation } from "react-i18next";
import { Dropdown } from "react-native-element-dropdown";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import deburr from "lodash/deburr";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { radii, shadows, spacing } from "@assets/scales";
import { useFormField } from "@hooks/useFormField";
import { createThemedStyles, useTheme } from "@hooks/useTheme";
import Column from "../Column";
import Icon from "../Icon";
import SearchBox from "../SearchBox";
import { useInputBoxStyles } from "../TextBox";
import FieldFrame from "./FieldFrame";

const foldText = (text) => deburr(text).toLowerCase().trim();

/** Matches from the start of a word, so "po" finds Poland and not Singapore. */
function matchesSearch(searchText, keywords) {
  const separateWords = (text) => ` ${foldText(text).replace(/[(/_-]/g, " ")}`;
  return separateWords(keywords).includes(separateWords(searchText));
}

/** Selects one of many `options`, each `{ value, label, keywords? }`. The search ignores case and accents. */
const SelectField = ({
  name,
  options,
  placeholder,
  isSearchable = false,
  isRequired,
  validate,
  ...frameProps
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const boxStyles = useInputBoxStyles();
  const field = useFormField({ name, isRequired, validate });
  // Dropdown writes to its items, so it receives copies.
  const items = useMemo(
    () => options.map((option) => ({ keywords: option.label, ...option })),
    [options],
  );
  const selectedLabel = options.find(
    ({ value }) => value === field.value,
  )?.label;

  const renderSearchBox = (onSearch) => (
    <Column style={styles.search}>
      <SearchBox label={t("common.search")} autoFocus onChangeText={onSearch} />
    </Column>
  );

  return (
    <FieldFrame field={field} {...frameProps}>
      <Dropdown
        accessibilityLabel={[frameProps.label, selectedLabel]
          .filter(Boolean)
          .join(": ")}
        data={items}
        labelField="label"
        valueField="value"
        searchField="keywords"
        value={field.value}
        onChange={(item) => field.onChange(item.value)}
        placeholder={placeholder ?? t("common.choose")}
        search={isSearchable}
        searchQuery={matchesSearch}
        renderInputSearch={renderSearchBox}
        renderRightIcon={() => (
          <Icon icon={ChevronDown} color="textSecondary" />
        )}
        autoScroll={false}
        inverted={false}
        // A menu anchored to the field would open under the keyboard.
        mode="modal"
        dropdownPosition="bottom"
        backgroundColor={colors.backdrop}
        activeColor={colors.infoBackground}
        style={[boxStyles.box, field.errorMessage && boxStyles.invalid]}
        containerStyle={[
          styles.menu,
          { width: windowWidth - 2 * spacing.lg },
          isSearchable && [styles.topMenu, { marginTop: insets.top }],
        ]}
        placeholderStyle={[boxStyles.text, styles.value, styles.placeholder]}
        selectedTextStyle={[boxStyles.text, styles.value]}
        itemTextStyle={boxStyles.text}
      />
    </FieldFrame>
  );
};

const useStyles = createThemedStyles((colors) => ({
  value: { paddingVertical: spacing.md, lineHeight: 22 },
  placeholder: { color: colors.textSecondary },
  topMenu: { marginBottom: "auto" },
  menu: {
    maxHeight: 320,
    overflow: "hidden",
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  search: { padding: spacing.sm },
}));

export default SelectField;
