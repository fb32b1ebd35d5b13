import { useTranslation } from "react-i18next";
import BedDouble from "lucide-react-native/icons/bed-double";
import { useGetStayQuery } from "@api";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import ChatContextBar from "@screens/Chat/ChatContextBar";
import ChatView from "@screens/Chat/ChatView";
import { formatStayRange } from "@utils/dates";
import { joinDetails } from "@utils/text";
import GuestDetailButton from "./GuestDetailButton";
import ReplyTemplateButton from "./ReplyTemplateButton";

const StaffChatScreen = ({ route }) => {
  const { t } = useTranslation();
  const { stayId } = route.params;
  const stay = useGetStayQuery({ id: stayId }).currentData;

  return (
    <Screen
      title={
        stay ? (stay.displayName ?? t("common.deletedUser")) : t("inbox.chat")
      }
      headerActions={<GuestDetailButton stayId={stayId} />}
    >
      {stay && (
        <ChatContextBar
          icon={BedDouble}
          text={joinDetails([
            stay.booking.room,
            formatStayRange(stay.booking),
            stay.booking.reference,
          ])}
        />
      )}
      <ChatView
        key={stayId}
        threadId={stayId}
        placeholder={t("staffInbox.placeholder")}
        composerAccessory={<ReplyTemplateButton threadId={stayId} />}
        emptyState={
          <EmptyState
            image="emptyChat"
            title={t("staffInbox.emptyThreadTitle")}
            message={t("staffInbox.emptyThreadMessage")}
          />
        }
      />
    </Screen>
  );
};

export default StaffChatScreen;
