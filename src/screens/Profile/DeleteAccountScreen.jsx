import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import BedDouble from "lucide-react-native/icons/bed-double";
import IdCard from "lucide-react-native/icons/id-card";
import MessageCircle from "lucide-react-native/icons/message-circle";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import UserRound from "lucide-react-native/icons/user-round";
import Button from "@components/Button";
import Notice from "@components/Notice";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import SectionHeader from "@components/SectionHeader";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import { useMe } from "@hooks/useAccount";
import { useIsOffline } from "@hooks/useIsOffline";
import { useSheet } from "@hooks/useSheet";
import { requestAccountDeletion } from "@redux/accountDeletion";
import ExplanationRow from "./ExplanationRow";

const DeleteAccountScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { user, stays, memberships } = useMe();
  const isOffline = useIsOffline();
  const confirmSheet = useSheet();
  const activeStay = stays.find(
    ({ accessStatus }) => accessStatus === "active",
  );
  const isManager = memberships.some(({ role }) => role === "manager");

  return (
    <Screen
      title={t("deleteAccount.title")}
      footer={
        <Button
          title={t("deleteAccount.submit")}
          variant="destructive"
          onPress={confirmSheet.open}
        />
      }
    >
      <ScreenScrollView>
        {activeStay && (
          <Notice
            tone="warning"
            message={t("deleteAccount.activeStay", {
              hostelName: activeStay.hostel.name,
            })}
          />
        )}
        {isManager && <Notice message={t("deleteAccount.manager")} />}

        <SectionHeader title={t("deleteAccount.erased")} />
        <RowGroup>
          <ExplanationRow
            icon={UserRound}
            tone="error"
            textKey="deleteAccount.profile"
          />
          <ExplanationRow
            icon={IdCard}
            tone="error"
            textKey="deleteAccount.checkIns"
          />
          <ExplanationRow
            icon={MessageCircle}
            tone="error"
            textKey="deleteAccount.content"
          />
        </RowGroup>

        <SectionHeader title={t("deleteAccount.retained")} />
        <RowGroup>
          <ExplanationRow icon={BedDouble} textKey="deleteAccount.bookings" />
          <ExplanationRow icon={ReceiptText} textKey="deleteAccount.figures" />
        </RowGroup>
      </ScreenScrollView>

      <ConfirmSheet
        sheet={confirmSheet}
        title={t("deleteAccount.confirmTitle")}
        message={t(
          isOffline
            ? "deleteAccount.confirmOfflineMessage"
            : "deleteAccount.confirmMessage",
          { email: user.email },
        )}
        confirmTitle={t("deleteAccount.confirm")}
        cancelTitle={t("deleteAccount.cancel")}
        requiresConnection={false}
        onConfirm={() => dispatch(requestAccountDeletion())}
      />
    </Screen>
  );
};

export default DeleteAccountScreen;
