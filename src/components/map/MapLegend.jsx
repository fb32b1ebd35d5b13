import { View } from "react-native";
import { useTranslation } from "react-i18next";
import { spacing } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";
import { formatDistance, isInBundledMap } from "@utils/positions";
import AppText from "../AppText";
import { getMapScale } from "./mapScale";

const LegendText = (textProps) => (
  <AppText
    variant="caption"
    color="textSecondary"
    maxFontSizeMultiplier={1.2}
    {...textProps}
  />
);

/** The data's attribution over streets, and a scale bar where the bundled map has none. */
const MapLegend = ({ camera }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  if (isInBundledMap(camera.center)) {
    return (
      <View style={styles.label}>
        <LegendText>{t("map.attribution")}</LegendText>
      </View>
    );
  }

  const { meters, width } = getMapScale(camera);
  const distance = formatDistance(meters);
  return (
    <View style={styles.scaleRow}>
      <View
        accessible
        role="img"
        aria-label={t("map.scale", { distance })}
        style={[styles.label, styles.scale]}
      >
        <LegendText>{distance}</LegendText>
        <View style={[styles.scaleBar, { width }]} />
      </View>
      <View style={styles.label}>
        <LegendText align="right">{t("map.noStreets")}</LegendText>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  label: {
    flexShrink: 1,
    alignSelf: "flex-end",
    paddingHorizontal: 6,
    borderRadius: spacing.sm,
    backgroundColor: colors.background,
    pointerEvents: "none",
  },
  scaleRow: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: spacing.xs,
    pointerEvents: "none",
  },
  scale: { flexShrink: 0, paddingBottom: spacing.xs },
  scaleBar: {
    height: 6,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: colors.textSecondary,
  },
}));

export default MapLegend;
