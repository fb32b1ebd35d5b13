import { View } from "react-native";
import { useTranslation } from "react-i18next";
import Check from "lucide-react-native/icons/check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { radii, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Badge from "@components/Badge";
import Column from "@components/Column";
import IconText from "@components/IconText";
import PageIntro from "@components/PageIntro";
import QrCode from "@components/QrCode";
import Row from "@components/Row";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import { createThemedStyles } from "@hooks/useTheme";
import { formatStayDate } from "@utils/dates";
import { formatCheckInQrCode } from "@utils/text";
import NotchedDivider from "./NotchedDivider";

// Beside the badge, a longer name would break inside a word.
const MAX_NAME_LENGTH_WITH_BADGE = 24;

const LabelledValue = ({ label, value }) => {
  const styles = useStyles();

  return (
    <Column style={styles.labelledValue}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText weight="medium">{value}</AppText>
    </Column>
  );
};

/** Draws only from the cached stay, so it opens offline. */
const CheckInQrScreen = ({ stay: { checkIn, booking } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasBadge =
    !useIsNarrowLayout() &&
    checkIn.fullName.length <= MAX_NAME_LENGTH_WITH_BADGE;

  return (
    <Screen background="accent">
      <ScreenScrollView contentStyle={styles.content}>
        <PageIntro
          title={t("checkInQr.title")}
          message={t("checkInQr.message")}
          align="center"
          messageColor="onAccent"
        />
        <View style={styles.card}>
          <QrCode
            value={checkIn.checkInQrCode}
            label={t("checkInQr.qrLabel")}
          />
          <AppText
            variant="title"
            align="center"
            selectable
            style={styles.code}
          >
            {formatCheckInQrCode(checkIn.checkInQrCode)}
          </AppText>
          <NotchedDivider />
          <View style={styles.details}>
            <Row>
              <Avatar name={checkIn.fullName} />
              <Column isFlexible>
                <AppText weight="bold">{checkIn.fullName}</AppText>
                <AppText variant="small" color="textSecondary">
                  {t("checkInQr.booking", { reference: booking.reference })}
                </AppText>
              </Column>
              {hasBadge && (
                <Badge
                  tone="success"
                  icon={Check}
                  label={t("checkInStatus.confirmed")}
                />
              )}
            </Row>
            <View style={styles.stayFacts}>
              {Boolean(booking.room) && (
                <LabelledValue label={t("stay.room")} value={booking.room} />
              )}
              <Row gap="xl" style={styles.dates}>
                <LabelledValue
                  label={t("stay.arrive")}
                  value={formatStayDate(booking.arrival)}
                />
                <LabelledValue
                  label={t("stay.leave")}
                  value={formatStayDate(booking.departure)}
                />
              </Row>
            </View>
          </View>
        </View>
        <IconText
          icon={CloudOff}
          text={t("checkInQr.worksOffline")}
          color="onAccent"
          justify="center"
        />
      </ScreenScrollView>
    </Screen>
  );
};

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: spacing.xl },
  card: {
    overflow: "hidden",
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  code: { marginTop: spacing.xs, letterSpacing: 4 },
  details: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  stayFacts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  dates: { flexShrink: 1, flexWrap: "wrap" },
  labelledValue: { flexShrink: 1 },
}));

export default CheckInQrScreen;
