import { memo, useCallback, useMemo, useState } from "react";
import { Keyboard, View } from "react-native";
import { useTranslation } from "react-i18next";
import { disableMaintenanceNotice, GiftedChat } from "react-native-gifted-chat";
import { useDispatch } from "react-redux";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { radii, sizes, spacing } from "@assets/scales";
import Button from "@components/Button";
import Column from "@components/Column";
import Icon from "@components/Icon";
import { useAsyncAction } from "@hooks/useAsyncAction";
import { useIsOffline } from "@hooks/useIsOffline";
import { createThemedStyles } from "@hooks/useTheme";
import { loadMessagesAfter, loadOlderMessages } from "@redux/threadThunks";
import MessageActionSheet from "./MessageActionSheet";
import MessageRow from "./MessageRow";
import UnreadDivider from "./UnreadDivider";
import UnreadJumpButton from "./UnreadJumpButton";
import { useDividerDirection } from "./useDividerDirection";
import { useScrollToIndex } from "./useScrollToIndex";

disableMaintenanceNotice();

// Screen already avoids the keyboard, and App provides the keyboard context.
const KEYBOARD_AVOIDANCE = { enabled: false };
// Keeps the reading position when a message arrives, unless the list is at its newest message.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };
// About one screen. The list renders the other rows in later frames.
const INITIAL_ROW_COUNT = 7;

const renderNothing = () => null;

// Without `createdAt`, GiftedChat draws no day separators. Its own use the phone's time zone, not the hostel's.
const convertToListItem = (row) => ({
  _id: row.message.id,
  user: { _id: row.message.authorId },
  row,
});

/** The divider is an item of its own, so that the list reports when it is on screen. */
function buildListItems(rows, unreadBoundary) {
  const dividerItem = {
    _id: `unread-${unreadBoundary}`,
    system: true,
    isDivider: true,
    unreadBoundary,
  };
  return rows.flatMap((row) =>
    row.isFirstUnread
      ? [convertToListItem(row), dividerItem]
      : convertToListItem(row),
  );
}

const MessageList = ({
  listRef,
  threadId,
  rows,
  hasOlderMessages,
  unreadBoundary,
  isCommunity,
  intro,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const [selectedMessageId, setSelectedMessageId] = useState(null);
  const olderPageLoad = useAsyncAction(() =>
    dispatch(loadOlderMessages(threadId)),
  );
  const canLoadOlder = !useIsOffline() && hasOlderMessages;
  const listItems = useMemo(
    () => buildListItems(rows, unreadBoundary),
    [rows, unreadBoundary],
  );
  const dividerIndex = listItems.findIndex(({ isDivider }) => isDivider);
  const divider = useDividerDirection(unreadBoundary);
  const dividerScroll = useScrollToIndex(listRef, dividerIndex);
  const selectedRow = rows.find(
    ({ message }) => message.id === selectedMessageId,
  );

  const selectMessage = useCallback(({ id }) => {
    Keyboard.dismiss();
    setSelectedMessageId(id);
  }, []);

  async function scrollToDivider() {
    await dispatch(loadMessagesAfter({ threadId, sequence: unreadBoundary }));
    dividerScroll.startScroll();
  }

  const listStart = hasOlderMessages ? (
    <Button
      title={t("chat.loadOlder")}
      variant="secondary"
      isSmall
      requiresConnection
      isLoading={olderPageLoad.isPending}
      onPress={olderPageLoad.runAction}
      style={styles.loadButton}
    />
  ) : (
    intro
  );

  return (
    <Column isFlexible>
      <GiftedChat
        messagesContainerRef={listRef}
        messages={listItems}
        renderMessage={({ currentMessage: { row } }) =>
          row ? (
            <MessageRow
              {...row}
              isCommunity={isCommunity}
              onSelect={selectMessage}
            />
          ) : (
            <UnreadDivider />
          )
        }
        renderInputToolbar={renderNothing}
        renderFooter={renderNothing}
        isAlignedTop={Boolean(intro)}
        isDayAnimationEnabled={false}
        isScrollToBottomEnabled
        scrollToBottomComponent={() => (
          <View role="button" aria-label={t("chat.scrollToLatest")}>
            <Icon icon={ChevronDown} />
          </View>
        )}
        scrollToBottomContentStyle={styles.scrollButton}
        disableKeyboardProvider
        keyboardAvoidingViewProps={KEYBOARD_AVOIDANCE}
        listProps={{
          // The list is inverted, so its footer is at the top.
          ListFooterComponent: (
            <View style={styles.listStart}>{listStart}</View>
          ),
          contentContainerStyle: styles.content,
          initialNumToRender: INITIAL_ROW_COUNT,
          maintainVisibleContentPosition: SCROLL_ANCHOR,
          onEndReached: canLoadOlder ? olderPageLoad.runAction : null,
          onEndReachedThreshold: 0.5,
          ...divider.listProps,
          ...dividerScroll.listProps,
        }}
      />
      {divider.direction && (
        <UnreadJumpButton
          rows={rows}
          unreadBoundary={unreadBoundary}
          isDividerLoaded={dividerIndex !== -1}
          direction={divider.direction}
          onPress={scrollToDivider}
          onDismiss={divider.clearDirection}
        />
      )}
      {selectedRow && (
        <MessageActionSheet
          message={selectedRow.message}
          canRetry={selectedRow.canRetry}
          isCommunity={isCommunity}
          onClose={() => setSelectedMessageId(null)}
        />
      )}
    </Column>
  );
};

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  listStart: { paddingTop: spacing.xs },
  loadButton: { alignSelf: "center" },
  scrollButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));

export default memo(MessageList);
