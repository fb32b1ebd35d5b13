import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Column from "@components/Column";
import { useCurrentHostel, useMode } from "@hooks/useAccount";
import { formatRelativeDate } from "@utils/dates";
import ActivityMessageCard from "../Community/ActivityMessageCard";
import DeliveryCaption from "./DeliveryCaption";
import MessageBubble from "./MessageBubble";
import MessageByline from "./MessageByline";

const AVATAR_SIZE = 30;

/** The props come from buildMessageRows. `onSelect(message)` opens the message's actions. */
const MessageRow = ({
  message,
  isOwn,
  separatorDate,
  startsGroup,
  endsGroup,
  readAt,
  canRetry,
  isCommunity,
  onSelect,
}) => {
  const { timezone } = useCurrentHostel();
  const isFromOwnTeam =
    useMode() === "staff" && message.isFromStaff && !isCommunity;
  const isActivityCard =
    Boolean(message.activityId) && message.status === "visible";
  const selectMessage = () => onSelect(message);

  return (
    <View>
      {separatorDate && (
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.separator}
        >
          {formatRelativeDate(separatorDate, timezone)}
        </AppText>
      )}
      <Column
        gap="xs"
        style={[
          isOwn ? styles.own : styles.received,
          isActivityCard && styles.activityCard,
          startsGroup ? styles.groupStart : styles.inGroup,
        ]}
      >
        {!isOwn && startsGroup && (
          <MessageByline message={message} isCommunity={isCommunity} />
        )}
        {isActivityCard ? (
          <ActivityMessageCard
            activityId={message.activityId}
            onLongPress={selectMessage}
          />
        ) : (
          <MessageBubble
            message={message}
            isOwn={isOwn}
            isFromOwnTeam={isFromOwnTeam}
            hasTail={endsGroup}
            onSelect={selectMessage}
          />
        )}
        {isOwn && (
          <DeliveryCaption
            message={message}
            readAt={readAt}
            canRetry={canRetry}
            showsTime={endsGroup}
          />
        )}
      </Column>
      {!isOwn && endsGroup && (
        <Avatar
          name={message.authorName}
          size={AVATAR_SIZE}
          style={styles.avatar}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  separator: { paddingTop: spacing.lg },
  own: { alignItems: "flex-end", paddingLeft: "18%" },
  received: {
    alignItems: "flex-start",
    paddingLeft: AVATAR_SIZE + spacing.sm,
    paddingRight: "10%",
  },
  activityCard: { paddingLeft: AVATAR_SIZE + spacing.sm, paddingRight: 0 },
  groupStart: { paddingTop: spacing.md },
  inGroup: { paddingTop: spacing.xs },
  avatar: { position: "absolute", bottom: 0, left: 0 },
});

export default memo(MessageRow);
