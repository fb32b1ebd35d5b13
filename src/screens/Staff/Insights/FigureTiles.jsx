import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Icon from "@components/Icon";
import Row from "@components/Row";
import { useCurrentHostel } from "@hooks/useAccount";
import { useIsLargeText } from "@hooks/useIsLargeText";
import { formatShortMoney } from "@utils/money";
import routeNames from "@utils/routeNames";
import { describeChange, formatReplyTime } from "./figureFormats";

const NO_VALUE = "–";

const FigureTile = ({ label, value, note, onPress }) => {
  const isLargeText = useIsLargeText();

  return (
    <Card
      accessible
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.fullWidth]}
    >
      <Row gap="xs">
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {onPress && (
          <Icon icon={ChevronRight} size={16} color="textSecondary" />
        )}
      </Row>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" weight="medium" color={note.color}>
        {note.text}
      </AppText>
    </Card>
  );
};

/** @param {{ insights: import("@api/generated/schema").Insights }} props */
const FigureTiles = ({ insights: { current, previous } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useCurrentHostel();
  const {
    unhappyGuestCount,
    recoveredGuestCount,
    phoneCheckInPct,
    medianFirstReplySeconds,
  } = current;

  const compareFigure = (name, unit) =>
    describeChange(unit, current[name], previous[name]);

  return (
    <View style={styles.grid}>
      <FigureTile
        label={t("insights.revenue")}
        value={formatShortMoney({
          amountMinor: current.revenueMinor,
          currency,
        })}
        note={compareFigure("revenueMinor", "percent")}
      />
      <FigureTile
        label={t("insights.recovered")}
        value={
          unhappyGuestCount > 0
            ? t("insights.recoveredValue", {
                recoveredGuestCount,
                unhappyGuestCount,
              })
            : NO_VALUE
        }
        note={{
          text:
            previous.unhappyGuestCount > 0
              ? t("insights.recoveredBefore", { replace: previous })
              : t("insights.recoveredNote"),
          color: "textSecondary",
        }}
        onPress={() =>
          navigation.navigate(routeNames.alertList, { filter: "resolved" })
        }
      />
      <FigureTile
        label={t("insights.phoneCheckIns")}
        value={
          phoneCheckInPct === null
            ? NO_VALUE
            : t("insights.percent", { value: phoneCheckInPct })
        }
        note={compareFigure("phoneCheckInPct", "points")}
      />
      <FigureTile
        label={t("insights.firstReply")}
        value={
          medianFirstReplySeconds === null
            ? NO_VALUE
            : formatReplyTime(medianFirstReplySeconds)
        }
        note={compareFigure("medianFirstReplySeconds", "replyTime")}
      />
      <FigureTile
        label={t("insights.reviewOpens")}
        value={current.reviewOpenCount}
        note={compareFigure("reviewOpenCount", "percent")}
      />
      <FigureTile
        label={t("insights.orders")}
        value={current.orderCount}
        note={compareFigure("orderCount", "percent")}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  fullWidth: { flexBasis: "100%" },
  tile: { flexGrow: 1, flexBasis: "40%", gap: 0, padding: spacing.md },
  label: { flex: 1 },
});

export default FigureTiles;
