import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useCreateRequestMutation, useUploadRequestPhotoMutation } from "@api";
import { createMultipartBody } from "@api/multipart";
import ChoiceField from "@components/form/ChoiceField";
import FormScreen from "@components/form/FormScreen";
import TextField from "@components/form/TextField";
import { useActiveStay } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import { REQUEST_CATEGORY_ICONS } from "@screens/common/Inbox/requestCategories";
import routeNames from "@utils/routeNames";
import RequestPhotoField from "./RequestPhotoField";

const NewRequestScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const stayId = useActiveStay().id;
  const [createRequest] = useCreateRequestMutation();
  const [uploadRequestPhoto] = useUploadRequestPhotoMutation();
  const lastUploadRef = useRef(null);
  const categoryOptions = Object.entries(REQUEST_CATEGORY_ICONS).map(
    ([value, icon]) => ({
      value,
      icon,
      label: t(`request.categories.${value}`),
    }),
  );

  /** A retry of the request does not upload the same photo again. */
  async function uploadPhoto({ uri, file }) {
    if (lastUploadRef.current?.uri !== uri) {
      const { photoId } = await uploadRequestPhoto({
        body: createMultipartBody({ stayId, file }),
      }).unwrap();
      lastUploadRef.current = { uri, photoId };
    }
    return lastUploadRef.current.photoId;
  }

  const form = useApiForm({
    draftKey: `newRequest:${stayId}`,
    defaultValues: { category: "housekeeping", text: "", photo: null },
    async onSubmit({ photo, ...fields }, { clientId }) {
      const photoId = photo && (await uploadPhoto(photo));
      const request = await createRequest({
        body: { ...fields, id: clientId, stayId, photoId },
      }).unwrap();
      navigation.replace(routeNames.requestDetail, { requestId: request.id });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t("newRequest.title")}
      submitTitle={t("newRequest.submit")}
    >
      <ChoiceField
        name="category"
        label={t("newRequest.category")}
        options={categoryOptions}
      />
      <TextField
        name="text"
        label={t("newRequest.text")}
        placeholder={t(`newRequest.examples.${form.watch("category")}`)}
        isRequired
        multiline
        maxLength={1000}
      />
      <RequestPhotoField name="photo" />
    </FormScreen>
  );
};

export default NewRequestScreen;
