import { useState } from "react";
import { useTranslation } from "react-i18next";
import { v4 as generateUuid } from "uuid";
import { useCreateManualBookingMutation } from "@api";
import FormScreen from "@components/form/FormScreen";
import TextField from "@components/form/TextField";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import { addDays, getLocalDate } from "@utils/dates";
import routeNames from "@utils/routeNames";
import BookingNameFields from "./BookingNameFields";
import BookingStayFields from "./BookingStayFields";

const generateReference = () => `W${generateUuid().slice(0, 6).toUpperCase()}`;

const ManualBookingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const hostel = useCurrentHostel();
  const [createManualBooking] = useCreateManualBookingMutation();
  const [suggestedReference] = useState(generateReference);
  const today = getLocalDate(hostel.timezone);

  const form = useApiForm({
    draftKey: `manualBooking:${hostel.id}`,
    defaultValues: {
      firstName: "",
      surname: "",
      arrival: today,
      departure: addDays(today, 1),
      room: "",
      guestCount: 1,
      reference: suggestedReference,
    },
    async onSubmit(values, { clientId }) {
      const booking = await createManualBooking({
        body: { ...values, id: clientId, hostelId: hostel.id },
      }).unwrap();
      navigation.replace(routeNames.bookingDetail, { bookingId: booking.id });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t("manualBooking.title")}
      submitTitle={t("manualBooking.submit")}
    >
      <BookingNameFields />
      <BookingStayFields />
      <TextField
        name="reference"
        label={t("booking.reference")}
        description={t("manualBooking.referenceDescription")}
        isRequired
        maxLength={100}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
};

export default ManualBookingScreen;
