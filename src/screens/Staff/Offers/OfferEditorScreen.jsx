import { useTranslation } from "react-i18next";
import Eye from "lucide-react-native/icons/eye";
import {
  useCreateOfferMutation,
  useDeleteOfferMutation,
  useUpdateOfferMutation,
} from "@api";
import FormScreen from "@components/form/FormScreen";
import IconButton from "@components/IconButton";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import RestoredDraftNotice from "@screens/common/RestoredDraftNotice";
import { pickChangedFields } from "@utils/changedFields";
import routeNames from "@utils/routeNames";
import { showSuccessToast } from "@utils/toasts";
import DeleteContentButton from "../Content/DeleteContentButton";
import OfferFields from "./OfferFields";
import { getOfferFormValues, parseOfferFormValues } from "./offerFormValues";

/** Edits `route.params.offer`, or creates an offer without it. */
const OfferEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { id: hostelId, currency } = useCurrentHostel();
  const [createOffer] = useCreateOfferMutation();
  const [updateOffer] = useUpdateOfferMutation();
  const [deleteOffer] = useDeleteOfferMutation();
  const offer = route.params?.offer;
  const savedValues = getOfferFormValues(offer, currency);

  const form = useApiForm({
    draftKey: `offer:${offer?.id ?? hostelId}`,
    defaultValues: savedValues,
    async onSubmit(values, { clientId }) {
      const fields = parseOfferFormValues(values, currency);
      const request = offer
        ? updateOffer({ id: offer.id, body: pickChangedFields(fields, offer) })
        : createOffer({ body: { ...fields, id: clientId, hostelId } });
      await request.unwrap();
      navigation.goBack();
      showSuccessToast(t("common.saved"));
    },
  });

  const openPreview = () =>
    navigation.navigate(routeNames.offerPreview, {
      offer: parseOfferFormValues(form.getValues(), currency),
    });

  return (
    <FormScreen
      form={form}
      title={t(offer ? "offerEditor.editTitle" : "content.offers.create")}
      submitTitle={t("common.save")}
      headerActions={
        <IconButton
          icon={Eye}
          label={t("content.preview")}
          onPress={openPreview}
        />
      }
    >
      <RestoredDraftNotice form={form} savedValues={savedValues} />
      <OfferFields />
      {offer && (
        <DeleteContentButton
          form={form}
          title={t("offerEditor.delete")}
          name={offer.title}
          message={t("content.deleteMessage")}
          onDelete={() => deleteOffer({ id: offer.id }).unwrap()}
        />
      )}
    </FormScreen>
  );
};

export default OfferEditorScreen;
