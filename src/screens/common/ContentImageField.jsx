import { StyleSheet } from "react-native";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Trash from "lucide-react-native/icons/trash";
import { useUploadImageMutation } from "@api";
import { createMultipartBody } from "@api/multipart";
import { radii, spacing } from "@assets/scales";
import Button from "@components/Button";
import ContentImage from "@components/ContentImage";
import FieldFrame from "@components/form/FieldFrame";
import IconButton from "@components/IconButton";
import Row from "@components/Row";
import { useCurrentHostel } from "@hooks/useAccount";
import { useDevice } from "@hooks/useDevice";
import { useFormField } from "@hooks/useFormField";
import { getErrorMessage } from "@utils/errorMessages";

/** Lets a manager pick and upload a photo. The form's value is its `imageUrl`, or null. */
const ContentImageField = ({ name, defaultImage, ...frameProps }) => {
  const { t } = useTranslation();
  const { photoPicker } = useDevice();
  const hostel = useCurrentHostel();
  const { setError, clearErrors } = useFormContext();
  const [uploadImage, { isLoading: isUploading }] = useUploadImageMutation();
  const field = useFormField({ name });

  async function pickAndUploadPhoto() {
    const photo = await photoPicker.pickPhoto("library");
    if (!photo) {
      return;
    }
    const { imageUrl } = await uploadImage({
      body: createMultipartBody({ hostelId: hostel.id, file: photo.file }),
    }).unwrap();
    clearErrors(name);
    field.onChange(imageUrl);
  }

  const showUploadError = (error) =>
    setError(name, { message: getErrorMessage(error) });

  return (
    <FieldFrame field={field} {...frameProps}>
      <ContentImage
        imageUrl={field.value}
        defaultImage={defaultImage}
        style={styles.preview}
      >
        <Row gap="sm">
          <Button
            title={t(field.value ? "photo.change" : "photo.add")}
            icon={ImagePlus}
            variant="secondary"
            isSmall
            requiresConnection
            onPress={pickAndUploadPhoto}
            onError={showUploadError}
          />
          {Boolean(field.value) && (
            <IconButton
              icon={Trash}
              label={t("photo.remove")}
              variant="overImage"
              isDisabled={isUploading}
              onPress={() => field.onChange(null)}
            />
          )}
        </Row>
      </ContentImage>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 2,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.md,
    borderRadius: radii.card,
  },
});

export default ContentImageField;
