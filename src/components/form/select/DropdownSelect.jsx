import { useState } from "react";
import { Keyboard, StatusBar, useWindowDimensions } from "react-native";
import { useTranslation } from "react-i18next";
import { Dropdown } from "react-native-element-dropdown";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { radii, shadows, spacing } from "@assets/scales";
import { createThemedStyles, useTheme } from "@hooks/useTheme";
import AppText from "../../AppText";
import Column from "../../Column";
import Icon from "../../Icon";
import Row from "../../Row";
import { useInputBoxStyles } from "../../TextBox";

// The menu opens towards the larger part of the window, where this share of it fits inside the safe area.
const MENU_HEIGHT_RATIO = 0.4;

/** A menu anchored to its field. */
const DropdownSelect = ({ field, label, options, selectedLabel }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const { height: windowHeight } = useWindowDimensions();
  const [menuPosition, setMenuPosition] = useState("bottom");

  function handleOpen() {
    // iOS would otherwise refocus the earlier field when the menu closes.
    Keyboard.dismiss();
    // Dropdown's "auto" position opens downwards even with room for one row.
    field.frameRef.current.measureInWindow((x, y, width, height) =>
      setMenuPosition(y + height > windowHeight / 2 ? "top" : "bottom"),
    );
  }

  const renderItem = (item, isSelected) => (
    <Row style={styles.item}>
      <Column isFlexible>
        <AppText>{item.label}</AppText>
      </Column>
      {isSelected && <Icon icon={Check} color="info" />}
    </Row>
  );

  return (
    <Dropdown
      accessibilityLabel={`${label}: ${selectedLabel ?? t("common.choose")}`}
      // Dropdown writes to its items, so it receives copies.
      data={options.map((option) => ({ ...option }))}
      labelField="label"
      valueField="value"
      value={field.value}
      onChange={(item) => field.onChange(item.value)}
      onFocus={handleOpen}
      placeholder={t("common.choose")}
      renderRightIcon={() => <Icon icon={ChevronDown} color="textSecondary" />}
      renderItem={renderItem}
      selectedTextProps={{ maxFontSizeMultiplier: 2 }}
      autoScroll={false}
      inverted={false}
      dropdownPosition={menuPosition}
      maxHeight={windowHeight * MENU_HEIGHT_RATIO}
      activeColor={colors.infoBackground}
      style={[boxStyles.box, field.errorMessage && boxStyles.invalid]}
      containerStyle={styles.menu}
      placeholderStyle={[boxStyles.text, styles.value, styles.placeholder]}
      selectedTextStyle={[boxStyles.text, styles.value]}
    />
  );
};

const useStyles = createThemedStyles((colors) => ({
  value: { paddingVertical: spacing.md, lineHeight: 22 },
  placeholder: { color: colors.textSecondary },
  menu: {
    // On Android, Dropdown adds the status bar's height to a position that includes it in edge-to-edge mode.
    top: -(StatusBar.currentHeight ?? 0),
    marginVertical: spacing.xs,
    overflow: "hidden",
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  item: { padding: spacing.lg },
}));

export default DropdownSelect;
