import { useContext, useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import IdCard from "lucide-react-native/icons/id-card";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Smile from "lucide-react-native/icons/smile";
import { useCreateExportLinkMutation } from "@api";
import DateField from "@components/form/DateField";
import FormScreen from "@components/form/FormScreen";
import OptionField from "@components/form/OptionField";
import IconText from "@components/IconText";
import Notice from "@components/Notice";
import ApiUrlContext from "@context/ApiUrlContext";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import { useDevice } from "@hooks/useDevice";
import { addDays, formatFullDate, getLocalDate } from "@utils/dates";

const KIND_ICONS = { orders: ReceiptText, feedback: Smile, check_ins: IdCard };

const DataExportScreen = ({ route }) => {
  const { t } = useTranslation();
  const { links } = useDevice();
  const apiUrl = useContext(ApiUrlContext);
  const hostel = useCurrentHostel();
  const [createExportLink] = useCreateExportLinkMutation();
  const today = getLocalDate(hostel.timezone);

  const kindOptions = Object.entries(KIND_ICONS).map(([value, icon]) => ({
    value,
    icon,
    title: t(`dataExport.kinds.${value}`),
    subtitle: t(`dataExport.descriptions.${value}`),
  }));

  const form = useApiForm({
    defaultValues: {
      kind: "orders",
      startDate: addDays(today, 1 - route.params.dayCount),
      endDate: today,
    },
    onSubmit: async (values) => {
      const { path } = await createExportLink({
        body: { ...values, hostelId: hostel.id },
      }).unwrap();
      await links.openUrl(`${apiUrl}${path}`);
    },
  });
  const { clearErrors } = form;
  const { kind, startDate, endDate } = useWatch({ control: form.control });

  // An error under one date can be corrected by changing the other.
  useEffect(() => {
    clearErrors();
  }, [clearErrors, startDate, endDate]);

  return (
    <FormScreen
      form={form}
      title={t("dataExport.title")}
      submitTitle={t("dataExport.submit")}
    >
      <OptionField
        name="kind"
        label={t("dataExport.kind")}
        options={kindOptions}
      />
      {kind === "check_ins" && (
        <Notice
          tone="warning"
          icon={ShieldAlert}
          message={t("dataExport.documentWarning")}
        />
      )}
      <DateField
        name="startDate"
        label={t("dataExport.startDate")}
        maxDate={today}
        formatValue={formatFullDate}
      />
      <DateField
        name="endDate"
        label={t("dataExport.endDate")}
        formatValue={formatFullDate}
      />
      <IconText icon={FileSpreadsheet} text={t("dataExport.explanation")} />
    </FormScreen>
  );
};

export default DataExportScreen;
