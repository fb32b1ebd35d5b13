import { useTranslation } from "react-i18next";
import { useConnectPmsMutation } from "@api";
import FormSheet from "@components/form/FormSheet";
import TextField from "@components/form/TextField";
import Notice from "@components/Notice";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";

/** Connects the PMS, or replaces the connection at `currentUrl`. `onConnected` receives the new secret. */
const PmsUrlSheet = ({ sheet, currentUrl, onConnected }) => {
  const { t } = useTranslation();
  const hostel = useCurrentHostel();
  const [connectPms] = useConnectPmsMutation();

  const form = useApiForm({
    draftKey: `pmsUrl:${hostel.id}`,
    // The URL can contain an access token.
    isDraftSecure: true,
    defaultValues: { url: currentUrl ?? "" },
    async onSubmit({ url }) {
      const { secret } = await connectPms({
        id: hostel.id,
        body: { url: url.trim() },
      }).unwrap();
      sheet.close();
      onConnected(secret);
    },
  });

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t(currentUrl ? "pmsConnection.change" : "pmsConnection.connect")}
      submitTitle={t("pmsConnection.submit")}
    >
      <TextField
        name="url"
        label={t("pmsConnection.url")}
        description={t("pmsConnection.urlDescription")}
        placeholder="https://"
        isRequired
        maxLength={500}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      {Boolean(currentUrl) && (
        <Notice tone="warning" message={t("pmsConnection.changeWarning")} />
      )}
    </FormSheet>
  );
};

export default PmsUrlSheet;
