import { useTranslation } from "react-i18next";
import TextField from "@components/form/TextField";

const BookingNameFields = () => {
  const { t } = useTranslation();

  return (
    <>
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
    </>
  );
};

export default BookingNameFields;
