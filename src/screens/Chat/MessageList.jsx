import { memo, useCallback, useMemo, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { disableMaintenanceNotice, GiftedChat } from "react-native-gifted-chat";
import { useDispatch } from "react-redux";
import { spacing } from "@assets/scales";
import Button from "@components/Button";
import Column from "@components/Column";
import { useAsyncAction } from "@hooks/useAsyncAction";
import { useIsOffline } from "@hooks/useIsOffline";
import { loadMessagesAfter, loadOlderMessages } from "@redux/threadThunks";
import { buildListItems } from "./listItems";
import MessageActionSheet from "./MessageActionSheet";
import MessageRow from "./MessageRow";
import ScrollToLatestButton from "./ScrollToLatestButton";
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
const SCROLL_BUTTON_OFFSET = 200;

const renderNothing = () => null;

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
  const dispatch = useDispatch();
  const [selectedMessageId, setSelectedMessageId] = useState(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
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
  const messages = rows.map(({ message }) => message);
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
          onScroll: ({ contentOffset }) =>
            setIsScrolledUp(contentOffset.y > SCROLL_BUTTON_OFFSET),
          ...divider.listProps,
          ...dividerScroll.listProps,
        }}
      />
      {divider.direction && (
        <UnreadJumpButton
          messages={messages}
          unreadBoundary={unreadBoundary}
          isDividerLoaded={dividerIndex !== -1}
          direction={divider.direction}
          onPress={scrollToDivider}
          onDismiss={divider.clearDirection}
        />
      )}
      {isScrolledUp && (
        <ScrollToLatestButton
          messages={messages}
          onPress={() => listRef.current.scrollToOffset({ offset: 0 })}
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

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  listStart: { paddingTop: spacing.xs },
  loadButton: { alignSelf: "center" },
});

export default memo(MessageList);
