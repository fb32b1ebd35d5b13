import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Camera from "lucide-react-native/icons/camera";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Trash from "lucide-react-native/icons/trash";
import { radii, spacing } from "@assets/scales";
import Button from "@components/Button";
import FieldFrame from "@components/form/FieldFrame";
import FieldRow from "@components/form/FieldRow";
import IconButton from "@components/IconButton";
import Notice from "@components/Notice";
import { useDevice } from "@hooks/useDevice";
import { useFormField } from "@hooks/useFormField";

const SOURCE_ICONS = { camera: Camera, library: ImagePlus };

/** The value is a result of photoPicker.pickPhoto, or null. A draft therefore holds the path of a temporary file. */
const RequestPhotoField = ({ name }) => {
  const { t } = useTranslation();
  const { photoPicker } = useDevice();
  const field = useFormField({ name });
  const [isFileMissing, setIsFileMissing] = useState(false);
  const photo = field.value;

  async function pickPhoto(source) {
    field.onChange(await photoPicker.pickPhoto(source));
    setIsFileMissing(false);
  }

  function discardMissingPhoto() {
    field.onChange(null);
    setIsFileMissing(true);
  }

  return (
    <FieldFrame
      field={field}
      label={t("request.photo")}
      hint={t("common.optional")}
      description={t("newRequest.photoVisibility")}
    >
      {isFileMissing && (
        <Notice tone="warning" message={t("newRequest.photoMissing")} />
      )}
      {photo ? (
        <View>
          <Image
            aria-label={t("request.photo")}
            role="img"
            source={{ uri: photo.uri }}
            onError={discardMissingPhoto}
            style={styles.preview}
          />
          <View style={styles.removeButton}>
            <IconButton
              icon={Trash}
              label={t("photo.remove")}
              variant="overImage"
              onPress={() => field.onChange(null)}
            />
          </View>
        </View>
      ) : (
        <FieldRow>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <Button
              key={source}
              title={t(`newRequest.photoSources.${source}`)}
              icon={icon}
              variant="secondary"
              onPress={() => pickPhoto(source)}
            />
          ))}
        </FieldRow>
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  preview: { height: 180, borderRadius: radii.card },
  removeButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
});

export default RequestPhotoField;
