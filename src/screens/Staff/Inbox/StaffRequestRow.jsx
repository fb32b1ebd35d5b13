import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { sizes, spacing } from "@assets/scales";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Column from "@components/Column";
import Row from "@components/Row";
import Touchable from "@components/Touchable";
import MessagePreviewText from "@screens/common/Inbox/MessagePreviewText";
import { formatTimeAgo } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import ClaimRequestButton from "./ClaimRequestButton";
import InboxRowHeader from "./InboxRowHeader";
import RequestOwnerBadge from "./RequestOwnerBadge";
import WaitingTime from "./WaitingTime";

/** @param {{ request: import("@api/generated/schema").GuestRequest, nowMs: number }} props */
const StaffRequestRow = ({ request, nowMs }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    id,
    guestName,
    room,
    category,
    text,
    photoUrl,
    status,
    openedAt,
    lastMessage,
    lastMessageAt,
    unreadCount,
  } = request;
  const isOpen = status === "open";

  const openRequest = () =>
    navigation.navigate(routeNames.staffRequestDetail, { requestId: id });

  // The whole row takes taps. For screen readers its text is the button, so that Claim stays reachable.
  return (
    <Touchable role="none" accessible={false} onPress={openRequest}>
      <Row style={styles.row}>
        <Avatar name={guestName} />
        <Column isFlexible>
          <Touchable onPress={openRequest} style={styles.summary}>
            <InboxRowHeader title={guestName} unreadCount={unreadCount}>
              {isOpen ? (
                <WaitingTime openedAt={openedAt} nowMs={nowMs} />
              ) : (
                <AppText variant="caption" color="textSecondary">
                  {formatTimeAgo(lastMessageAt ?? openedAt, nowMs)}
                </AppText>
              )}
            </InboxRowHeader>
            <AppText variant="small" numberOfLines={2}>
              {text}
            </AppText>
            {lastMessage && (
              <MessagePreviewText
                message={lastMessage}
                color="textSecondary"
                numberOfLines={1}
              />
            )}
          </Touchable>
          <ActionRow
            style={styles.footer}
            action={
              isOpen ? (
                <ClaimRequestButton request={request} />
              ) : (
                <RequestOwnerBadge request={request} />
              )
            }
          >
            <AppText variant="small" color="textSecondary">
              {joinDetails([
                t(`request.categories.${category}`),
                room,
                photoUrl && t("request.photo"),
              ])}
            </AppText>
          </ActionRow>
        </Column>
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: "flex-start",
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  summary: { minHeight: sizes.touchTarget, gap: 2 },
  footer: { minHeight: sizes.smallButton },
});

export default StaffRequestRow;
