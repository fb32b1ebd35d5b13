import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import { useActiveStay } from "@hooks/useAccount";
import ChatView from "@screens/Chat/ChatView";
import HeaderCreateButton from "@screens/Chat/HeaderCreateButton";
import { appendToMessageDraft } from "@screens/Chat/messageDrafts";
import SegmentBar from "@screens/Chat/SegmentBar";
import { useRouteParamState } from "@screens/Chat/useRouteParamState";
import { useUnreadCount } from "@screens/Chat/useUnreadCount";
import routeNames from "@utils/routeNames";
import GuestNoteList from "./GuestNoteList";
import GuestRequestList from "./GuestRequestList";

const InboxScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { staffThreadId, accessStatus, hostel } = useActiveStay();
  const [segment, setSegment] = useRouteParamState("segment", "requests");
  const requestUnreadCount = useUnreadCount(({ kind }) => kind === "request");
  const chatUnreadCount = useUnreadCount(({ kind }) => kind === "staff");
  const showsCreateButton = segment === "requests" && accessStatus === "active";

  useEffect(() => {
    if (params?.draftText) {
      dispatch(
        appendToMessageDraft({
          threadId: staffThreadId,
          text: params.draftText,
        }),
      );
    }
  }, [dispatch, params, staffThreadId]);

  return (
    <Screen
      title={t("inbox.title")}
      hasLargeTitle
      headerActions={
        showsCreateButton && (
          <HeaderCreateButton
            title={t("newRequest.title")}
            onPress={() => navigation.navigate(routeNames.newRequest)}
          />
        )
      }
    >
      <SegmentBar
        label={t("inbox.title")}
        value={segment}
        onChange={setSegment}
        options={[
          {
            value: "requests",
            label: t("inbox.requests"),
            badgeCount: requestUnreadCount,
          },
          {
            value: "chat",
            label: t("inbox.chat"),
            badgeCount: chatUnreadCount,
          },
          { value: "notes", label: t("inbox.notes") },
        ]}
      />
      {segment === "requests" && <GuestRequestList />}
      {segment === "chat" && (
        <ChatView
          key={staffThreadId}
          threadId={staffThreadId}
          placeholder={t("inbox.placeholder")}
          emptyState={
            <EmptyState
              image="emptyChat"
              title={t("inbox.emptyChatTitle")}
              message={t("inbox.emptyChatMessage", { hostelName: hostel.name })}
            />
          }
        />
      )}
      {segment === "notes" && <GuestNoteList />}
    </Screen>
  );
};

export default InboxScreen;
