import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { api } from "@api";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import { useCurrentHostel } from "@hooks/useAccount";
import routeNames from "@utils/routeNames";
import ChatView from "../Chat/ChatView";
import HeaderCreateButton from "../Chat/HeaderCreateButton";
import SegmentBar from "../Chat/SegmentBar";
import { useRouteParamState } from "../Chat/useRouteParamState";
import {
  useUnreadCount,
  useUnreadCountSubscription,
} from "../Chat/useUnreadCount";
import ActivityList from "./ActivityList";
import CommunityPresence from "./CommunityPresence";
import { useCanParticipate } from "./useCommunityAccess";

/** `moderationButton` is the staff's header action. */
const CommunityScreen = ({ moderationButton }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hostel = useCurrentHostel();
  const canParticipate = useCanParticipate();
  const [segment, setSegment] = useRouteParamState("segment", "chat");
  const chatUnreadCount = useUnreadCount(({ kind }) => kind === "hostel");
  const activityUnreadCount = useUnreadCount(({ kind }) => kind === "activity");
  useUnreadCountSubscription();
  // The activity cards in the chat read this list.
  api.endpoints.listActivitiesPages.useInfiniteQuerySubscription({
    hostelId: hostel.id,
  });

  const headerActions = canParticipate && (
    <>
      {segment === "chat" && !moderationButton && <CommunityPresence />}
      {segment === "activities" && (
        <HeaderCreateButton
          title={t("community.plan")}
          isCompact={Boolean(moderationButton)}
          onPress={() => navigation.navigate(routeNames.newActivity)}
        />
      )}
      {moderationButton}
    </>
  );

  return (
    <Screen
      title={t("community.title")}
      hasLargeTitle
      headerActions={headerActions}
    >
      <SegmentBar
        label={t("community.title")}
        value={segment}
        onChange={setSegment}
        options={[
          {
            value: "chat",
            label: t("community.chat"),
            badgeCount: chatUnreadCount,
          },
          {
            value: "activities",
            label: t("community.activities"),
            badgeCount: activityUnreadCount,
          },
        ]}
      />
      {segment === "activities" ? (
        <ActivityList />
      ) : (
        <ChatView
          key={hostel.id}
          threadId={hostel.id}
          isCommunity
          placeholder={t("community.placeholder")}
          emptyState={
            <EmptyState
              image="emptyChat"
              title={t("community.emptyChatTitle")}
              message={t("community.emptyChatMessage", {
                hostelName: hostel.name,
              })}
            />
          }
        />
      )}
    </Screen>
  );
};

export default CommunityScreen;
