import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import Moon from "lucide-react-native/icons/moon";
import { shadows, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Badge from "@components/Badge";
import Card from "@components/Card";
import Column from "@components/Column";
import Divider from "@components/Divider";
import Row from "@components/Row";
import { useIsLargeText } from "@hooks/useIsLargeText";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import { formatStayDate } from "@utils/dates";
import { HERO_OVERLAP } from "./HomeHero";
import StayStatus from "./StayStatus";

const StayDate = ({ label, date, align }) => {
  const isNarrow = useIsNarrowLayout();

  return (
    <Column style={styles.date}>
      <AppText variant="caption" color="textSecondary" align={align}>
        {label}
      </AppText>
      <AppText
        variant={isNarrow ? "body" : "heading"}
        weight="bold"
        align={align}
      >
        {formatStayDate(date)}
      </AppText>
    </Column>
  );
};

const StayCard = ({ stay }) => {
  const { t } = useTranslation();
  const { arrival, departure, nightCount } = stay.booking;
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();

  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <Row gap="xs" justify="space-between">
        <StayDate label={t("stay.arrive")} date={arrival} />
        {!isLargeText && (
          <Badge
            tone="info"
            icon={isNarrow ? undefined : Moon}
            label={t("stay.nights", { count: nightCount })}
          />
        )}
        <StayDate label={t("stay.leave")} date={departure} align="right" />
      </Row>
      <Divider />
      <StayStatus stay={stay} />
    </Card>
  );
};

const styles = StyleSheet.create({
  date: { flexShrink: 1 },
  narrowCard: { paddingHorizontal: spacing.md },
  card: {
    marginTop: -HERO_OVERLAP,
    marginHorizontal: spacing.lg,
    borderWidth: 0,
    boxShadow: shadows.raised,
  },
});

export default StayCard;
