import { useTranslation } from "react-i18next";
import { useCreateManualBookingMutation } from "@api";
import FormScreen from "@components/form/FormScreen";
import PersonHeader from "@components/PersonHeader";
import { useApiForm } from "@hooks/useApiForm";
import RestoredDraftNotice from "@screens/common/RestoredDraftNotice";
import { getBookingName } from "./BookingRow";
import BookingStayFields from "./BookingStayFields";

const BookingEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { booking } = route.params;
  const { hostelId, reference, surname, arrival, departure, room, guestCount } =
    booking;
  const [createManualBooking] = useCreateManualBookingMutation();
  const savedValues = { arrival, departure, room, guestCount };

  const form = useApiForm({
    draftKey: `booking:${booking.id}`,
    defaultValues: savedValues,
    async onSubmit(values) {
      // The same reference and surname update the existing booking.
      await createManualBooking({
        body: { ...values, hostelId, reference, surname },
      }).unwrap();
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t("booking.edit")}
      submitTitle={t("manualBooking.submit")}
    >
      <PersonHeader name={getBookingName(booking)} subtitle={reference} />
      <RestoredDraftNotice form={form} savedValues={savedValues} />
      <BookingStayFields />
    </FormScreen>
  );
};

export default BookingEditorScreen;
