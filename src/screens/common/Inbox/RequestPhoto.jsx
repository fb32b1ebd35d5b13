import { Image, View } from "react-native";
import { useTranslation } from "react-i18next";
import ImageOff from "lucide-react-native/icons/image-off";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import { useGetRequestPhotoUriQuery } from "@api/chatEndpoints";
import { radii, spacing } from "@assets/scales";
import Button from "@components/Button";
import Card from "@components/Card";
import Icon from "@components/Icon";
import IconText from "@components/IconText";
import QueryContent from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import Touchable from "@components/Touchable";
import { useSheet } from "@hooks/useSheet";
import { createThemedStyles } from "@hooks/useTheme";
import PhotoViewer from "./PhotoViewer";

const THUMBNAIL_HEIGHT = 160;

/** A private photo that opens in a full-screen viewer. */
const RequestPhoto = ({ photoUrl }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewer = useSheet();
  const photoQuery = useGetRequestPhotoUriQuery(photoUrl, {
    refetchOnMountOrArgChange: false,
    refetchOnFocus: false,
  });
  const uri = photoQuery.currentData;

  if (!uri && photoQuery.isError) {
    return (
      <Card tone="neutral" style={styles.failure}>
        <IconText icon={ImageOff} text={t("request.photoFailed")} />
        <Button
          title={t("common.retry")}
          variant="secondary"
          isSmall
          onPress={photoQuery.refetch}
        />
      </Card>
    );
  }
  if (!uri) {
    return (
      <QueryContent
        query={photoQuery}
        skeleton={<Skeleton height={THUMBNAIL_HEIGHT} />}
      />
    );
  }

  return (
    <>
      <Touchable aria-label={t("request.openPhoto")} onPress={viewer.open}>
        <Image source={{ uri }} style={styles.thumbnail} />
        <View style={styles.expandBadge}>
          <Icon icon={Maximize2} size={16} color="white" />
        </View>
      </Touchable>
      {viewer.isOpen && (
        <PhotoViewer
          uri={uri}
          label={t("request.photo")}
          onClose={viewer.close}
        />
      )}
    </>
  );
};

const useStyles = createThemedStyles((colors) => ({
  failure: {
    minHeight: THUMBNAIL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
  thumbnail: { height: THUMBNAIL_HEIGHT, borderRadius: radii.input },
  expandBadge: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
}));

export default RequestPhoto;
