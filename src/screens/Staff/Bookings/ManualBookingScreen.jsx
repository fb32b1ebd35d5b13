import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as generateUuid } from "uuid";
import { useCreateManualBookingMutation } from "@api";
import DateField from "@components/form/DateField";
import FieldRow from "@components/form/FieldRow";
import FormScreen from "@components/form/FormScreen";
import StepperField from "@components/form/StepperField";
import TextField from "@components/form/TextField";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import { addDays, getLocalDate } from "@utils/dates";
import routeNames from "@utils/routeNames";

const MAX_GUEST_COUNT = 50;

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
  const arrival = useWatch({ control: form.control, name: "arrival" });

  return (
    <FormScreen
      form={form}
      title={t("manualBooking.title")}
      submitTitle={t("manualBooking.submit")}
    >
      <TextField
        name="firstName"
        label={t("manualBooking.firstName")}
        hint={t("common.optional")}
        maxLength={200}
        autoCapitalize="words"
        autoCorrect={false}
        nextFieldName="surname"
      />
      <TextField
        name="surname"
        label={t("manualBooking.surname")}
        isRequired
        maxLength={200}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldRow>
        <DateField name="arrival" label={t("stay.arrive")} isRequired />
        <DateField
          name="departure"
          label={t("stay.leave")}
          minDate={arrival}
          isRequired
          validate={(departure, values) =>
            departure >= values.arrival || t("errors.DEPARTURE_BEFORE_ARRIVAL")
          }
        />
      </FieldRow>
      <TextField
        name="room"
        label={t("stay.room")}
        hint={t("common.optional")}
        maxLength={100}
      />
      <TextField
        name="reference"
        label={t("booking.reference")}
        description={t("manualBooking.referenceDescription")}
        isRequired
        maxLength={100}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <StepperField
        name="guestCount"
        label={t("booking.guestCount")}
        min={1}
        max={MAX_GUEST_COUNT}
      />
    </FormScreen>
  );
};

export default ManualBookingScreen;
