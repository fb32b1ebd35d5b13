import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { api, useConfirmCheckInMutation, useRejectCheckInMutation } from "@api";
import Button from "@components/Button";
import FormSheet from "@components/form/FormSheet";
import TextField from "@components/form/TextField";
import Row from "@components/Row";
import { useApiForm } from "@hooks/useApiForm";
import { useIsLargeText } from "@hooks/useIsLargeText";
import { useSheet } from "@hooks/useSheet";
import { getFirstName } from "@utils/text";

const CheckInDecisionButtons = ({ checkIn: { id, fullName } }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [confirmCheckIn] = useConfirmCheckInMutation();
  const [rejectCheckIn] = useRejectCheckInMutation();
  const rejectSheet = useSheet();
  const isLargeText = useIsLargeText();

  // Without this, the buttons would stay until the refetch answers.
  const cacheCheckIn = (checkIn) =>
    dispatch(api.util.updateQueryData("getCheckIn", { id }, () => checkIn));

  const rejectForm = useApiForm({
    draftKey: `rejectCheckIn:${id}`,
    // A reason can quote the document number.
    isDraftSecure: true,
    defaultValues: { rejectReason: "" },
    async onSubmit(body) {
      const rejectedCheckIn = await rejectCheckIn({ id, body }).unwrap();
      rejectSheet.close();
      cacheCheckIn(rejectedCheckIn);
    },
  });

  async function handleConfirm() {
    cacheCheckIn(await confirmCheckIn({ id }).unwrap());
  }

  return (
    <Row gap="sm" style={isLargeText && styles.stacked}>
      <Button
        title={t("checkInReview.reject")}
        variant="secondary"
        requiresConnection
        onPress={rejectSheet.open}
        style={!isLargeText && styles.rejectButton}
      />
      <Button
        title={t("checkInReview.confirm")}
        requiresConnection
        onPress={handleConfirm}
        style={!isLargeText && styles.confirmButton}
      />
      <FormSheet
        sheet={rejectSheet}
        form={rejectForm}
        title={t("checkInReview.rejectTitle")}
        submitTitle={t("checkInReview.rejectSubmit")}
      >
        <TextField
          name="rejectReason"
          label={t("checkInReview.reason")}
          description={t("checkInReview.reasonVisibility", {
            name: getFirstName(fullName),
          })}
          isRequired
          multiline
          maxLength={300}
          autoFocus
        />
      </FormSheet>
    </Row>
  );
};

const styles = StyleSheet.create({
  stacked: { flexDirection: "column", alignItems: "stretch" },
  rejectButton: { flex: 2 },
  confirmButton: { flex: 3 },
});

export default CheckInDecisionButtons;
