import { useTranslation } from "react-i18next";
import { useUpdateBookingNameMutation } from "@api";
import FormSheet from "@components/form/FormSheet";
import { useApiForm } from "@hooks/useApiForm";
import BookingNameFields from "./BookingNameFields";

const BookingNameSheet = ({ sheet, booking: { id, firstName, surname } }) => {
  const { t } = useTranslation();
  const [updateBookingName] = useUpdateBookingNameMutation();

  const form = useApiForm({
    defaultValues: { firstName: firstName ?? "", surname },
    async onSubmit(body) {
      await updateBookingName({ id, body }).unwrap();
      sheet.close();
    },
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t("booking.editName")}
      submitTitle={t("common.save")}
    >
      <BookingNameFields />
    </FormSheet>
  );
};

export default BookingNameSheet;
