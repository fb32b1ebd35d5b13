import { Platform, useWindowDimensions, View } from "react-native";
import { useTranslation } from "react-i18next";
import { radii, sizes, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import Touchable from "@components/Touchable";
import { createThemedStyles } from "@hooks/useTheme";

/** The bar overlaps the screen by its corner radius, so that a screen can draw behind the corners. */
export const TAB_BAR_OVERLAP = radii.sheet;

// iOS has no trait for the tab and tablist roles. VoiceOver announces the children of a tabbar as tabs.
const BAR_ROLE_PROPS =
  Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" };

const TabBarItem = ({
  tab: { icon, labelKey, Badge },
  isSelected,
  onPress,
}) => {
  const { t } = useTranslation();
  const isNarrowScreen = useWindowDimensions().width < sizes.narrowScreen;
  const styles = useStyles();

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
        <Icon
          icon={icon}
          size={22}
          color={isSelected ? "onPrimary" : "onAccent"}
        />
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? "bold" : "regular"}
        color="onAccent"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
        style={isNarrowScreen && styles.narrowLabel}
      >
        {t(labelKey)}
      </AppText>
      <View style={styles.badge}>{Badge && <Badge />}</View>
    </Touchable>
  );
};

/** `tabsByName` maps each route name in `state` to its `tab` definition. */
const TabBar = ({ state, navigation, insets, tabsByName }) => {
  const styles = useStyles();

  function openTab({ key, name, params }) {
    // On the selected tab, this event scrolls its screen to the top.
    navigation.emit({ type: "tabPress", target: key });
    navigation.navigate(name, params);
  }

  return (
    <View
      {...BAR_ROLE_PROPS}
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          tab={tabsByName[route.name]}
          isSelected={index === state.index}
          onPress={() => openTab(route)}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    marginTop: -TAB_BAR_OVERLAP,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.accent,
  },
  item: { flex: 1, alignItems: "center", gap: 2, paddingVertical: spacing.sm },
  iconPill: {
    width: 54,
    height: 30,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  selectedIconPill: { backgroundColor: colors.primary },
  narrowLabel: { fontSize: 11 },
  badge: { position: "absolute", top: spacing.xs, left: "57%" },
}));

export default TabBar;
