import { memo } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import { radii, sizes, spacing } from "@assets/scales";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import CountBadge from "@components/CountBadge";
import IconText from "@components/IconText";
import IconTile from "@components/IconTile";
import Row from "@components/Row";
import Touchable from "@components/Touchable";
import { useCurrentHostel } from "@hooks/useAccount";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import { createThemedStyles } from "@hooks/useTheme";
import { formatLocalDateTime, formatLocalTime } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import { useUnreadCount } from "../Chat/useUnreadCount";
import ActivityJoinButton from "./ActivityJoinButton";
import AvatarStack from "./AvatarStack";

const TimeTile = ({ time }) => {
  const styles = useStyles();

  return (
    <View style={styles.timeTile}>
      <AppText weight="bold" color="info">
        {time}
      </AppText>
    </View>
  );
};

/** `isInChat` draws the smaller card of the hostel chat, which also names the day. */
const ActivityCard = ({ activity, isInChat = false, onLongPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const { timezone } = useCurrentHostel();
  const { id, title, startsAt, meetingPoint, members, memberCount, cap } =
    activity;
  const unreadCount = useUnreadCount((thread) => thread.id === id);
  const showsAvatars = !isInChat || !isNarrowLayout;
  const memberCountKey =
    isInChat || isNarrowLayout
      ? "activity.memberCountShort"
      : "activity.memberCount";

  const pressProps = {
    onPress: () =>
      navigation.navigate(routeNames.activityDetail, { activityId: id }),
    onLongPress,
  };

  // The whole card takes taps. For screen readers its summary is the button, so that Join stays reachable.
  return (
    <Card
      role="none"
      accessible={false}
      style={[styles.card, isInChat && styles.chatCard]}
      {...pressProps}
    >
      <Touchable {...pressProps}>
        <Row style={styles.summary}>
          {isInChat && !isNarrowLayout && <IconTile icon={CalendarDays} />}
          {!isInChat && <TimeTile time={formatLocalTime(startsAt, timezone)} />}
          <Column isFlexible>
            <AppText
              variant={isInChat ? "body" : "heading"}
              weight="bold"
              numberOfLines={3}
            >
              {title}
            </AppText>
            {isInChat ? (
              <AppText variant="small" color="textSecondary" numberOfLines={2}>
                {joinDetails([
                  formatLocalDateTime(startsAt, timezone),
                  meetingPoint,
                ])}
              </AppText>
            ) : (
              <IconText icon={MapPin} text={meetingPoint} />
            )}
          </Column>
          <CountBadge count={unreadCount} />
        </Row>
      </Touchable>
      <ActionRow
        action={
          <ActivityJoinButton
            activity={activity}
            isSmall
            onMemberPress={pressProps.onPress}
          />
        }
      >
        <Row gap="sm" style={styles.members}>
          {showsAvatars && (
            <AvatarStack
              names={members.map(({ displayName }) => displayName)}
            />
          )}
          <AppText variant="small" color="textSecondary">
            {t(memberCountKey, { memberCount, cap })}
          </AppText>
        </Row>
      </ActionRow>
    </Card>
  );
};

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  chatCard: {
    width: "100%",
    maxWidth: 290,
    gap: spacing.xs,
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
  summary: { minHeight: sizes.touchTarget },
  timeTile: {
    minHeight: 48,
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: radii.input,
    backgroundColor: colors.infoBackground,
  },
  members: { flexWrap: "wrap", rowGap: 0 },
}));

export default memo(ActivityCard);
