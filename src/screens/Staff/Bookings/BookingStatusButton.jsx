import { useTranslation } from "react-i18next";
import { useUpdateBookingStatusMutation } from "@api";
import Button from "@components/Button";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import { useSheet } from "@hooks/useSheet";

// The last two reverse a mistaken check-out or cancellation.
const TRANSITIONS = {
  confirmed: { nextStatus: "in_house", titleKey: "booking.markArrived" },
  in_house: { nextStatus: "checked_out", titleKey: "booking.markCheckedOut" },
  checked_out: { nextStatus: "in_house", titleKey: "booking.undoCheckOut" },
  cancelled: { nextStatus: "confirmed", titleKey: "booking.restore" },
};

/** Moves the booking to its next status. `isSmall` is for a screen that has another main action. */
const BookingStatusButton = ({ booking, isSmall = false }) => {
  const { t } = useTranslation();
  const [updateBookingStatus] = useUpdateBookingStatusMutation();
  const checkOutSheet = useSheet();
  const { nextStatus, titleKey } = TRANSITIONS[booking.status];
  const footerVariant =
    booking.status === "confirmed" ? "primary" : "secondary";

  const updateStatus = (status) =>
    updateBookingStatus({ id: booking.id, body: { status } }).unwrap();

  // A check-out grants deals, and a second tap after an arrival would otherwise start it.
  const handlePress = () =>
    nextStatus === "checked_out"
      ? checkOutSheet.open()
      : updateStatus(nextStatus);

  return (
    <>
      <Button
        title={t(titleKey)}
        variant={isSmall ? "accent" : footerVariant}
        isSmall={isSmall}
        requiresConnection
        onPress={handlePress}
      />
      <ConfirmSheet
        sheet={checkOutSheet}
        title={t("booking.checkOutTitle", { surname: booking.surname })}
        message={t("booking.checkOutMessage", { reference: booking.reference })}
        confirmTitle={t("booking.markCheckedOut")}
        variant="primary"
        onConfirm={() => updateStatus("checked_out")}
      />
    </>
  );
};

export default BookingStatusButton;
