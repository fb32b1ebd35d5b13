import { useTranslation } from "react-i18next";
import { useUpdateBookingStatusMutation } from "@api";
import Button from "@components/Button";

// The last two reverse a mistaken check-out or cancellation.
const TRANSITIONS = {
  confirmed: {
    nextStatus: "in_house",
    titleKey: "booking.markArrived",
    variant: "primary",
  },
  in_house: {
    nextStatus: "checked_out",
    titleKey: "booking.markCheckedOut",
    variant: "secondary",
  },
  checked_out: {
    nextStatus: "in_house",
    titleKey: "booking.undoCheckOut",
    variant: "secondary",
  },
  cancelled: {
    nextStatus: "confirmed",
    titleKey: "booking.restore",
    variant: "secondary",
  },
};

/** Moves the booking to its next status. */
const BookingStatusButton = ({ booking }) => {
  const { t } = useTranslation();
  const [updateBookingStatus] = useUpdateBookingStatusMutation();
  const { nextStatus, titleKey, variant } = TRANSITIONS[booking.status];

  return (
    <Button
      title={t(titleKey)}
      variant={variant}
      requiresConnection
      onPress={() =>
        updateBookingStatus({
          id: booking.id,
          body: { status: nextStatus },
        }).unwrap()
      }
    />
  );
};

export default BookingStatusButton;
