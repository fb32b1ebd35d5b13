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
import { useDevice } from "@hooks/useDevice";

const SOURCE_ICONS = { camera: Camera, library: ImagePlus };

/** `photo` is a result of photoPicker.pickPhoto, or null. It stays out of the form, whose values are persisted. */
const RequestPhotoField = ({ photo, onChange }) => {
  const { t } = useTranslation();
  const { photoPicker } = useDevice();

  async function pickPhoto(source) {
    onChange(await photoPicker.pickPhoto(source));
  }

  return (
    <FieldFrame
      field={{}}
      label={t("request.photo")}
      hint={t("common.optional")}
      description={t("newRequest.photoVisibility")}
    >
      {photo ? (
        <View>
          <Image
            aria-label={t("request.photo")}
            role="img"
            source={{ uri: photo.uri }}
            style={styles.preview}
          />
          <View style={styles.removeButton}>
            <IconButton
              icon={Trash}
              label={t("photo.remove")}
              variant="overImage"
              onPress={() => onChange(null)}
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
