import { View } from "react-native";
import { useTranslation } from "react-i18next";
import Svg, { Line } from "react-native-svg";
import Check from "lucide-react-native/icons/check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { radii, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Badge from "@components/Badge";
import Column from "@components/Column";
import IconText from "@components/IconText";
import ListRow from "@components/ListRow";
import PageIntro from "@components/PageIntro";
import QrCode from "@components/QrCode";
import Row from "@components/Row";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import { createThemedStyles, useTheme } from "@hooks/useTheme";
import { formatStayDate } from "@utils/dates";
import { formatCheckInQrCode } from "@utils/text";

const NOTCH_SIZE = 24;

const NotchedDivider = () => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Row gap="xs" aria-hidden style={styles.notchedDivider}>
      <View style={styles.notch} />
      <Column isFlexible>
        <Svg width="100%" height={2}>
          <Line
            x1="0"
            y1="1"
            x2="100%"
            y2="1"
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </Column>
      <View style={styles.notch} />
    </Row>
  );
};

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
            <ListRow
              leading={<Avatar name={checkIn.fullName} />}
              title={checkIn.fullName}
              subtitle={t("checkInQr.booking", {
                reference: booking.reference,
              })}
              badge={
                <Badge
                  tone="success"
                  icon={Check}
                  label={t("checkInStatus.confirmed")}
                />
              }
            />
            <View style={styles.stayFacts}>
              {Boolean(booking.room) && (
                <LabelledValue label={t("stay.room")} value={booking.room} />
              )}
              <LabelledValue
                label={t("stay.arrive")}
                value={formatStayDate(booking.arrival)}
              />
              <LabelledValue
                label={t("stay.leave")}
                value={formatStayDate(booking.departure)}
              />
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
  code: { letterSpacing: 4 },
  notchedDivider: { marginHorizontal: -NOTCH_SIZE / 2, marginTop: spacing.xs },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  details: { paddingHorizontal: spacing.lg },
  stayFacts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  labelledValue: { flexShrink: 1 },
}));

export default CheckInQrScreen;
