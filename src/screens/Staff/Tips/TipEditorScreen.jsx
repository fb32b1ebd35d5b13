import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCreateTipMutation, useUpdateTipMutation } from "@api";
import defaultTipImages from "@assets/tipImages";
import ChoiceField from "@components/form/ChoiceField";
import FormScreen from "@components/form/FormScreen";
import TextField from "@components/form/TextField";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import { getPosition } from "@utils/positions";
import { showSuccessToast } from "@utils/toasts";
import ContentImageField from "../../common/ContentImageField";
import PositionField from "../../common/PositionField";
import { listTipCategoryOptions } from "../../common/Tips/tipCategories";
import DeleteTipButton from "./DeleteTipButton";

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

/** Edits `route.params.tip`, or creates a tip without it. */
const TipEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const tip = route.params?.tip;
  const hostelId = useCurrentHostel().id;
  const [createTip] = useCreateTipMutation();
  const [updateTip] = useUpdateTipMutation();

  const form = useApiForm({
    draftKey: `tip:${tip?.id ?? hostelId}`,
    defaultValues: getFormValues(tip),
    async onSubmit({ position, ...values }, { clientId }) {
      const body = { ...values, lat: null, lng: null, ...position };
      const request = tip
        ? updateTip({ id: tip.id, body })
        : createTip({ body: { ...body, id: clientId, hostelId } });
      await request.unwrap();
      showSuccessToast(t("common.saved"));
      navigation.goBack();
    },
  });
  const category = useWatch({ control: form.control, name: "category" });

  function handleDeleted() {
    form.clearDraft();
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(tip ? "tipEditor.editTitle" : "tipEditor.newTitle")}
      submitTitle={t(tip ? "common.save" : "tipEditor.publish")}
      headerActions={
        tip && <DeleteTipButton tip={tip} onDeleted={handleDeleted} />
      }
    >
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
      <PositionField
        name="position"
        label={t("tipEditor.position")}
        hint={t("common.optional")}
        description={t("tipEditor.positionDescription")}
      />
    </FormScreen>
  );
};

export default TipEditorScreen;
