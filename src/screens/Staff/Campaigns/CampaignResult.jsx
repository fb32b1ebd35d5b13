import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { tones } from "@assets/colors";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import Notice from "@components/Notice";
import Row from "@components/Row";
import { getDisplayStatus } from "./campaignStatus";

const CountTile = ({ count, label, tone }) => (
  <Card
    tone={tone}
    accessible
    role="group"
    aria-label={`${label}: ${count}`}
    style={styles.tile}
  >
    <AppText variant="display" color={tones[tone].foreground}>
      {count}
    </AppText>
    <AppText variant="small" color={tones[tone].foreground} align="center">
      {label}
    </AppText>
  </Card>
);

/** The counts of a sent campaign, or a note on any other status. */
const CampaignResult = ({ campaign }) => {
  const { t } = useTranslation();
  const { startedAt, recipientCount, skippedCount, failedCount } = campaign;
  const status = getDisplayStatus(campaign);

  if (status === "failed") {
    return (
      <Notice
        tone="error"
        message={t(
          startedAt
            ? "campaignDetail.deliveryFailed"
            : "campaignDetail.overdue",
        )}
      />
    );
  }
  if (status !== "sent") {
    return <Notice message={t(`campaignDetail.notes.${status}`)} />;
  }
  return (
    <Column gap="sm">
      <Row gap="sm" style={styles.tiles}>
        <CountTile
          count={recipientCount}
          label={t("campaignDetail.recipients")}
          tone="success"
        />
        <CountTile
          count={skippedCount}
          label={t("campaignDetail.skipped")}
          tone="neutral"
        />
        {failedCount > 0 && (
          <CountTile
            count={failedCount}
            label={t("campaignDetail.failed")}
            tone="error"
          />
        )}
      </Row>
      {skippedCount > 0 && (
        <AppText variant="small" color="textSecondary">
          {t("campaignDetail.skippedNote")}
        </AppText>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch", flexWrap: "wrap" },
  tile: {
    flexGrow: 1,
    flexBasis: 108,
    alignItems: "center",
    gap: 0,
    paddingHorizontal: spacing.sm,
  },
});

export default CampaignResult;
