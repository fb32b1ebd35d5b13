import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  useCreateTipMutation,
  useDeleteTipMutation,
  useUpdateTipMutation,
} from "@api";
import defaultTipImages from "@assets/tipImages";
import ChoiceField from "@components/form/ChoiceField";
import FormScreen from "@components/form/FormScreen";
import TextField from "@components/form/TextField";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import { pickChangedFields } from "@utils/changedFields";
import { getPosition } from "@utils/positions";
import { showSuccessToast } from "@utils/toasts";
import ContentImageField from "@screens/common/ContentImageField";
import RestoredDraftNotice from "@screens/common/RestoredDraftNotice";
import { listTipCategoryOptions } from "@screens/common/Tips/tipCategories";
import DeleteContentButton from "../Content/DeleteContentButton";
import TipPositionField from "./TipPositionField";

function getFormValues(tip) {
  return {
    category: tip?.category ?? "food",
    title: tip?.title ?? "",
    body: tip?.body ?? "",
    openingNotes: tip?.openingNotes ?? "",
    imageUrl: tip?.imageUrl ?? null,
    position: tip ? getPosition(tip) : null,
  };
}

function parseFormValues({ position, ...values }) {
  return { ...values, lat: position?.lat ?? null, lng: position?.lng ?? null };
}

/** Edits `route.params.tip`, or creates a tip without it. */
const TipEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const tip = route.params?.tip;
  const hostelId = useCurrentHostel().id;
  const [createTip] = useCreateTipMutation();
  const [updateTip] = useUpdateTipMutation();
  const [deleteTip] = useDeleteTipMutation();
  const savedValues = getFormValues(tip);

  const form = useApiForm({
    draftKey: `tip:${tip?.id ?? hostelId}`,
    defaultValues: savedValues,
    async onSubmit(values, { clientId }) {
      const fields = parseFormValues(values);
      const changes = pickChangedFields(fields, parseFormValues(savedValues));
      const request = tip
        ? updateTip({ id: tip.id, body: changes })
        : createTip({ body: { ...fields, id: clientId, hostelId } });
      await request.unwrap();
      showSuccessToast(t("common.saved"));
      navigation.goBack();
    },
  });
  const category = useWatch({ control: form.control, name: "category" });

  return (
    <FormScreen
      form={form}
      title={t(tip ? "tipEditor.editTitle" : "content.tips.create")}
      submitTitle={t(tip ? "common.save" : "tipEditor.publish")}
    >
      <RestoredDraftNotice form={form} savedValues={savedValues} />
      <ContentImageField
        name="imageUrl"
        defaultImage={defaultTipImages[category]}
      />
      <ChoiceField
        name="category"
        label={t("tip.category")}
        options={listTipCategoryOptions(t)}
      />
      <TextField
        name="title"
        label={t("tipEditor.name")}
        placeholder={t("tipEditor.namePlaceholder")}
        isRequired
        maxLength={80}
        nextFieldName="body"
      />
      <TextField
        name="body"
        label={t("tipEditor.description")}
        placeholder={t("tipEditor.descriptionPlaceholder")}
        isRequired
        multiline
        maxLength={1000}
        showsCounter
      />
      <TextField
        name="openingNotes"
        label={t("tip.openingNotes")}
        hint={t("common.optional")}
        placeholder={t("tipEditor.openingNotesPlaceholder")}
        isWrapping
        maxLength={200}
      />
      <TipPositionField />
      {tip && (
        <DeleteContentButton
          form={form}
          title={t("tipEditor.delete")}
          name={tip.title}
          message={t("tipEditor.deleteMessage")}
          onDelete={() => deleteTip({ id: tip.id }).unwrap()}
        />
      )}
    </FormScreen>
  );
};

export default TipEditorScreen;
