import { StatusBar, StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { useIsFocused } from "@react-navigation/native";
import List from "lucide-react-native/icons/list";
import MapIcon from "lucide-react-native/icons/map";
import { shadows } from "@assets/scales";
import ChipGroup from "@components/ChipGroup";
import ScreenHeader from "@components/screen/ScreenHeader";
import SegmentedControl from "@components/SegmentedControl";
import { useHeroTopInset } from "@hooks/useHeroTopInset";
import { useIsLargeText } from "@hooks/useIsLargeText";
import { useTheme } from "@hooks/useTheme";
import { listTipCategoryOptions } from "@screens/common/Tips/tipCategories";

/** Keeps the title and the status bar legible over street names. */
const BackgroundGradient = ({ color }) => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id="localHeader" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.9} />
          <Stop offset="0.6" stopColor={color} stopOpacity={0.7} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#localHeader)" />
    </Svg>
  </View>
);

const LocalHeader = ({ view, category, onViewChange, onCategoryChange }) => {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const topInset = useHeroTopInset();
  const isFocused = useIsFocused();
  const showsIcons = !useIsLargeText();
  const viewOptions = [
    { value: "list", label: t("local.list"), icon: showsIcons && List },
    { value: "map", label: t("local.map"), icon: showsIcons && MapIcon },
  ];

  return (
    <View style={{ paddingTop: topInset }}>
      {isFocused && topInset > 0 && colorScheme === "light" && (
        <StatusBar barStyle="dark-content" />
      )}
      {view === "map" && <BackgroundGradient color={colors.background} />}
      <ScreenHeader
        title={t("local.title")}
        hasLargeTitle
        actions={
          <SegmentedControl
            label={t("local.view")}
            options={viewOptions}
            value={view}
            onChange={onViewChange}
            style={[styles.viewSwitch, view === "map" && styles.raised]}
          />
        }
      />
      <ChipGroup
        label={t("tip.category")}
        options={[
          { value: "all", label: t("common.all") },
          ...listTipCategoryOptions(t),
        ]}
        value={category}
        onChange={onCategoryChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  viewSwitch: { minWidth: 170 },
  raised: { boxShadow: shadows.raised },
});

export default LocalHeader;
