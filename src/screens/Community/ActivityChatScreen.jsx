import { useTranslation } from "react-i18next";
import MapPin from "lucide-react-native/icons/map-pin";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import { getVisibleData } from "@components/states/QueryContent";
import { useCurrentHostel } from "@hooks/useAccount";
import { formatLocalDateTime } from "@utils/dates";
import { joinDetails } from "@utils/text";
import ChatContextBar from "../Chat/ChatContextBar";
import ChatView from "../Chat/ChatView";
import { useActivityQuery } from "./useActivityQuery";

const ActivityChatScreen = ({ route }) => {
  const { t } = useTranslation();
  const { activityId } = route.params;
  const { timezone } = useCurrentHostel();
  const activity = getVisibleData(useActivityQuery(activityId));

  return (
    <Screen title={activity?.title ?? t("activity.title")}>
      {activity && (
        <ChatContextBar
          icon={MapPin}
          text={joinDetails([
            formatLocalDateTime(activity.startsAt, timezone),
            activity.meetingPoint,
          ])}
        />
      )}
      <ChatView
        key={activityId}
        threadId={activityId}
        isCommunity
        placeholder={t("activity.placeholder")}
        emptyState={
          <EmptyState
            image="emptyChat"
            title={t("activity.emptyChatTitle")}
            message={t("activity.emptyChatMessage")}
          />
        }
      />
    </Screen>
  );
};

export default ActivityChatScreen;
