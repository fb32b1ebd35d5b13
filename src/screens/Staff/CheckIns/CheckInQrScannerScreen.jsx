import { useTranslation } from "react-i18next";
import { useFindStayByCheckInQrCodeMutation } from "@api";
import Divider from "@components/Divider";
import FormScreen from "@components/form/FormScreen";
import TextField from "@components/form/TextField";
import QrScanner from "@components/QrScanner";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import routeNames from "@utils/routeNames";

const CheckInQrScannerScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const hostel = useCurrentHostel();
  const [findStay] = useFindStayByCheckInQrCodeMutation();

  const form = useApiForm({
    defaultValues: { checkInQrCode: "" },
    async onSubmit({ checkInQrCode }) {
      const stay = await findStay({
        body: { hostelId: hostel.id, checkInQrCode },
      }).unwrap();
      navigation.replace(routeNames.guestDetail, { stayId: stay.id });
    },
  });

  function handleScan(text) {
    form.setValue("checkInQrCode", text);
    form.submit();
  }

  return (
    <FormScreen
      form={form}
      title={t("checkInQrScanner.title")}
      submitTitle={t("checkInQrScanner.submit")}
    >
      <QrScanner onScan={handleScan} />
      <Divider label={t("common.or")} />
      <TextField
        name="checkInQrCode"
        label={t("checkInQrScanner.code")}
        hint={t("checkInQrScanner.codeHint")}
        isRequired
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
};

export default CheckInQrScannerScreen;
