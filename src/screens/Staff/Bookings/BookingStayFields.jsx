import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import DateField from "@components/form/DateField";
import FieldRow from "@components/form/FieldRow";
import StepperField from "@components/form/StepperField";
import TextField from "@components/form/TextField";
import { addDays } from "@utils/dates";

const MAX_GUEST_COUNT = 50;

const BookingStayFields = () => {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const [arrival, guestCount] = useWatch({ name: ["arrival", "guestCount"] });

  function moveDepartureAfter(newArrival) {
    if (getValues("departure") <= newArrival) {
      setValue("departure", addDays(newArrival, 1), { shouldValidate: true });
    }
  }

  const validateDeparture = (departure, values) =>
    departure >= values.arrival || t("errors.DEPARTURE_BEFORE_ARRIVAL");

  return (
    <>
      <FieldRow>
        <DateField
          name="arrival"
          label={t("stay.arrive")}
          isRequired
          onChange={moveDepartureAfter}
        />
        <DateField
          name="departure"
          label={t("stay.leave")}
          minDate={arrival}
          isRequired
          validate={validateDeparture}
        />
      </FieldRow>
      <TextField
        name="room"
        label={t("stay.room")}
        hint={t("common.optional")}
        maxLength={100}
      />
      {guestCount !== null && (
        <StepperField
          name="guestCount"
          label={t("booking.guestCount")}
          min={1}
          max={MAX_GUEST_COUNT}
        />
      )}
    </>
  );
};

export default BookingStayFields;
