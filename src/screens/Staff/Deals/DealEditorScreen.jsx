import { useTranslation } from "react-i18next";
import {
  useCreateDealMutation,
  useDeleteDealMutation,
  useUpdateDealMutation,
} from "@api";
import FormScreen from "@components/form/FormScreen";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import RestoredDraftNotice from "@screens/common/RestoredDraftNotice";
import { pickChangedFields } from "@utils/changedFields";
import { getLocalDate } from "@utils/dates";
import { showSuccessToast } from "@utils/toasts";
import DeleteContentButton from "../Content/DeleteContentButton";
import DealFields from "./DealFields";
import { getDealFormValues, parseDealFormValues } from "./dealFormValues";

/** Edits `route.params.deal`, or creates a deal without it. */
const DealEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { id: hostelId, timezone } = useCurrentHostel();
  const [createDeal] = useCreateDealMutation();
  const [updateDeal] = useUpdateDealMutation();
  const [deleteDeal] = useDeleteDealMutation();
  const deal = route.params?.deal;
  const today = getLocalDate(timezone);
  const savedValues = getDealFormValues(deal, today);

  const form = useApiForm({
    draftKey: `deal:${deal?.id ?? hostelId}`,
    defaultValues: savedValues,
    async onSubmit(values, { clientId }) {
      const fields = parseDealFormValues(values);
      const request = deal
        ? updateDeal({ id: deal.id, body: pickChangedFields(fields, deal) })
        : createDeal({ body: { ...fields, id: clientId, hostelId } });
      await request.unwrap();
      navigation.goBack();
      showSuccessToast(t("common.saved"));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(deal ? "dealEditor.editTitle" : "content.deals.create")}
      submitTitle={t("common.save")}
    >
      <RestoredDraftNotice form={form} savedValues={savedValues} />
      <DealFields savedDeal={deal} today={today} />
      {deal && (
        <DeleteContentButton
          form={form}
          title={t("dealEditor.delete")}
          name={deal.title}
          message={t("content.deleteMessage")}
          onDelete={() => deleteDeal({ id: deal.id }).unwrap()}
        />
      )}
    </FormScreen>
  );
};

export default DealEditorScreen;
