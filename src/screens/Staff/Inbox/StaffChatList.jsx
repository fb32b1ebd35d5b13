import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import BedDouble from "lucide-react-native/icons/bed-double";
import { api } from "@api";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Column from "@components/Column";
import IconText from "@components/IconText";
import Row from "@components/Row";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import Touchable from "@components/Touchable";
import { useCurrentHostel } from "@hooks/useAccount";
import { useCurrentTime } from "@hooks/useCurrentTime";
import { usePagedQuery } from "@hooks/usePagedQuery";
import MessagePreviewText from "@screens/common/Inbox/MessagePreviewText";
import { formatTimeAgo } from "@utils/dates";
import routeNames from "@utils/routeNames";
import InboxRowHeader from "./InboxRowHeader";

/** @param {{ chat: import("@api/generated/schema").StaffChat }} props */
const StaffChatRow = ({
  chat: { guestName, room, lastMessage, lastMessageAt, unreadCount },
  nowMs,
  onPress,
}) => (
  <Touchable onPress={onPress}>
    <Row style={styles.row}>
      <Avatar name={guestName} />
      <Column isFlexible style={styles.texts}>
        <InboxRowHeader title={guestName} unreadCount={unreadCount}>
          <AppText variant="caption" color="textSecondary">
            {formatTimeAgo(lastMessageAt, nowMs)}
          </AppText>
        </InboxRowHeader>
        {lastMessage && (
          <MessagePreviewText
            message={lastMessage}
            color={unreadCount > 0 ? "text" : "textSecondary"}
          />
        )}
        {Boolean(room) && <IconText icon={BedDouble} text={room} />}
      </Column>
    </Row>
  </Touchable>
);

const StaffChatList = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const chatsQuery = usePagedQuery(api.endpoints.listStaffChatsPages, {
    hostelId: useCurrentHostel().id,
  });

  return (
    <QueryList
      query={chatsQuery}
      emptyState={
        <EmptyState
          image="emptyChat"
          title={t("staffInbox.emptyChatsTitle")}
          message={t("staffInbox.emptyChatsMessage")}
          action={{
            title: t("staffInbox.startChat"),
            onPress: () => navigation.navigate(routeNames.guestPicker),
          }}
        />
      }
      renderItem={({ item }) => (
        <StaffChatRow
          chat={item}
          nowMs={nowMs}
          onPress={() =>
            navigation.navigate(routeNames.staffChat, { stayId: item.id })
          }
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: spacing.md },
  texts: { gap: 2 },
});

export default StaffChatList;
