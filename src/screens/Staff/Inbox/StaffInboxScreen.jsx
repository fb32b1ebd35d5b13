import { useTranslation } from "react-i18next";
import Search from "lucide-react-native/icons/search";
import IconButton from "@components/IconButton";
import Screen from "@components/screen/Screen";
import SegmentBar from "@screens/Chat/SegmentBar";
import { useRouteParamState } from "@screens/Chat/useRouteParamState";
import routeNames from "@utils/routeNames";
import StaffChatList from "./StaffChatList";
import StaffRequestList from "./StaffRequestList";
import { useStaffInboxCounts } from "./useStaffInboxCounts";

const StaffInboxScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [segment, setSegment] = useRouteParamState("segment", "requests");
  const counts = useStaffInboxCounts();

  return (
    <Screen
      title={t("inbox.title")}
      hasLargeTitle
      headerActions={
        <IconButton
          icon={Search}
          label={t("guestPicker.title")}
          onPress={() => navigation.navigate(routeNames.guestPicker)}
        />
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
            badgeCount: counts?.unreadOwnRequestCount,
          },
          {
            value: "chats",
            label: t("staffInbox.chats"),
            badgeCount: counts?.unreadChatCount,
          },
        ]}
      />
      {segment === "requests" ? (
        <StaffRequestList requestCounts={counts?.requestCounts} />
      ) : (
        <StaffChatList />
      )}
    </Screen>
  );
};

export default StaffInboxScreen;
