import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import Clock from "lucide-react-native/icons/clock";
import Notice from "@components/Notice";
import TextButton from "@components/TextButton";
import {
  deletionOutcomeDismissed,
  selectDeletionOutcome,
  selectIsDeletionQueued,
} from "@redux/slices/accountDeletionSlice";

const AccountDeletionNotice = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isQueued = useSelector(selectIsDeletionQueued);
  const outcome = useSelector(selectDeletionOutcome);

  if (isQueued) {
    return (
      <Notice
        tone="warning"
        icon={Clock}
        title={t("deletionStatus.queued.title")}
        message={t("deletionStatus.queued.message")}
      />
    );
  }
  if (!outcome) {
    return null;
  }

  const tone = outcome === "deleted" ? "success" : "error";
  return (
    <Notice
      tone={tone}
      title={t(`deletionStatus.${outcome}.title`)}
      message={t(`deletionStatus.${outcome}.message`)}
      action={
        <TextButton
          title={t("deletionStatus.dismiss")}
          color={tone}
          onPress={() => dispatch(deletionOutcomeDismissed())}
        />
      }
    />
  );
};

export default AccountDeletionNotice;
