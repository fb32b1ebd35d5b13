import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import Clock from "lucide-react-native/icons/clock";
import X from "lucide-react-native/icons/x";
import IconButton from "@components/IconButton";
import Notice from "@components/Notice";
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
  return (
    <Notice
      tone={outcome === "deleted" ? "success" : "error"}
      title={t(`deletionStatus.${outcome}.title`)}
      message={t(`deletionStatus.${outcome}.message`)}
      action={
        <IconButton
          icon={X}
          variant="plain"
          label={t("common.close")}
          onPress={() => dispatch(deletionOutcomeDismissed())}
        />
      }
    />
  );
};

export default AccountDeletionNotice;
