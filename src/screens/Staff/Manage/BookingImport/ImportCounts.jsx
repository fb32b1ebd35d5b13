import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTranslation } from "react-i18next";
import CheckCheck from "lucide-react-native/icons/check-check";
import { tones } from "@assets/colors";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import IconText from "@components/IconText";

const MIN_TILE_WIDTH = 88;

const CountTile = ({ count, label, tone }) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const shownTone = count > 0 ? tone : "neutral";
  const color = tones[shownTone].foreground;

  return (
    <Card
      accessible
      tone={shownTone}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <AppText variant="title" color={color}>
        {t("bookingImport.number", { value: count })}
      </AppText>
      <AppText variant="caption" color={color} align="center">
        {label}
      </AppText>
    </Card>
  );
};

/** @param {{ result: import("@api/generated/schema").BookingImportResult }} props */
const ImportCounts = ({ result }) => {
  const { t } = useTranslation();

  return (
    <Column gap="sm">
      <View style={styles.tiles}>
        <CountTile
          count={result.createdCount}
          label={t("bookingImport.created")}
          tone="success"
        />
        <CountTile
          count={result.updatedCount}
          label={t("bookingImport.updated")}
          tone="info"
        />
        <CountTile
          count={result.rowErrorCount}
          label={t("bookingImport.invalid")}
          tone="error"
        />
      </View>
      {result.unchangedCount > 0 && (
        <IconText
          icon={CheckCheck}
          text={t("bookingImport.unchanged", { count: result.unchangedCount })}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 0,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});

export default ImportCounts;
