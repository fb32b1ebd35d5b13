import { useMemo, useState } from "react";
import { Keyboard, useWindowDimensions } from "react-native";
import { useTranslation } from "react-i18next";
import { Dropdown } from "react-native-element-dropdown";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { radii, shadows, spacing } from "@assets/scales";
import { createThemedStyles, useTheme } from "@hooks/useTheme";
import AppText from "../../AppText";
import Column from "../../Column";
import Icon from "../../Icon";
import SearchBox from "../../SearchBox";
import { useInputBoxStyles } from "../../TextBox";
import { searchOptions } from "./searchOptions";

/** A search box over a virtualized list, for hundreds of options. */
const DropdownSelect = ({ field, label, options, selectedLabel }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const { width: windowWidth } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState("");
  // Dropdown writes to its items, so it receives copies.
  const items = useMemo(
    () => searchOptions(options, searchText).map((option) => ({ ...option })),
    [options, searchText],
  );

  const renderSearchBox = (onSearch) => (
    <Column style={styles.search}>
      <SearchBox label={t("common.search")} autoFocus onChangeText={onSearch} />
    </Column>
  );

  return (
    <Dropdown
      accessibilityLabel={[label, selectedLabel].filter(Boolean).join(": ")}
      data={items}
      labelField="label"
      valueField="value"
      value={field.value}
      onChange={(item) => field.onChange(item.value)}
      // Dropdown shows the placeholder while the search has filtered out the selected item.
      placeholder={selectedLabel ?? t("common.choose")}
      search
      onChangeText={setSearchText}
      // Dropdown's own search cannot sort, so `items` is already filtered.
      searchQuery={() => true}
      renderInputSearch={renderSearchBox}
      renderRightIcon={() => <Icon icon={ChevronDown} color="textSecondary" />}
      renderItem={(item) => <AppText style={styles.item}>{item.label}</AppText>}
      selectedTextProps={{ maxFontSizeMultiplier: 2 }}
      // iOS would otherwise refocus the earlier field when the menu closes.
      onFocus={Keyboard.dismiss}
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
        { width: windowWidth - 2 * spacing.lg, marginTop: insets.top },
      ]}
      placeholderStyle={[boxStyles.text, styles.value, styles.placeholder]}
      selectedTextStyle={[boxStyles.text, styles.value]}
    />
  );
};

const useStyles = createThemedStyles((colors) => ({
  value: { paddingVertical: spacing.md, lineHeight: 22 },
  placeholder: { color: colors.textSecondary },
  menu: {
    marginBottom: "auto",
    maxHeight: 320,
    overflow: "hidden",
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  item: { padding: spacing.lg },
  search: { padding: spacing.sm },
}));

export default DropdownSelect;
