import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import {
  useDismissReportMutation,
  useHideMessageMutation,
  useRemoveActivityMutation,
} from "@api";
import Button from "@components/Button";
import Row from "@components/Row";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import { useSheet } from "@hooks/useSheet";
import { showSuccessToast } from "@utils/toasts";

const ReportDecisionButtons = ({ report: { id, message, activity } }) => {
  const { t } = useTranslation();
  const [dismissReport] = useDismissReportMutation();
  const [hideMessage] = useHideMessageMutation();
  const [removeActivity] = useRemoveActivityMutation();
  const removeSheet = useSheet();
  const buttonProps = {
    isSmall: true,
    requiresConnection: true,
    style: styles.button,
  };

  async function hideReportedMessage() {
    await hideMessage({ id: message.id }).unwrap();
    showSuccessToast(t("moderation.hidden"));
  }

  return (
    <Row gap="sm" style={styles.buttons}>
      <Button
        title={t("reportList.dismiss")}
        variant="secondary"
        onPress={() => dismissReport({ id }).unwrap()}
        {...buttonProps}
      />
      {activity ? (
        <Button
          title={t("moderation.removeActivity")}
          onPress={removeSheet.open}
          {...buttonProps}
        />
      ) : (
        <Button
          title={t("moderation.hide")}
          onPress={hideReportedMessage}
          {...buttonProps}
        />
      )}
      <ConfirmSheet
        sheet={removeSheet}
        title={t("moderation.removeActivityTitle", {
          name: message.authorName,
        })}
        message={t("moderation.removeActivityMessage")}
        confirmTitle={t("moderation.removeActivity")}
        onConfirm={() => removeActivity({ id: activity.id }).unwrap()}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  buttons: { flexWrap: "wrap", rowGap: 0 },
  button: { flexGrow: 1 },
});

export default ReportDecisionButtons;
