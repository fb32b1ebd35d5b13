import { View } from "react-native";
import { useTranslation } from "react-i18next";
import { radii, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import Touchable from "@components/Touchable";
import { createThemedStyles } from "@hooks/useTheme";

const TabBarItem = ({
  tab: { icon, labelKey, Badge },
  isSelected,
  onPress,
}) => {
  const { t } = useTranslation();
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

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) },
      ]}
    >
      {state.routes.map(({ key, name, params }, index) => (
        <TabBarItem
          key={key}
          tab={tabsByName[name]}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(name, params)}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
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
  badge: { position: "absolute", top: spacing.xs, left: "57%" },
}));

export default TabBar;
