import { Image } from "react-native";
import { useTranslation } from "react-i18next";
import ImageOff from "lucide-react-native/icons/image-off";
import { useGetRequestPhotoUriQuery } from "@api/chatEndpoints";
import { radii } from "@assets/scales";
import Button from "@components/Button";
import Card from "@components/Card";
import IconText from "@components/IconText";
import Sheet from "@components/sheets/Sheet";
import QueryContent from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import Touchable from "@components/Touchable";
import { useSheet } from "@hooks/useSheet";
import { createThemedStyles } from "@hooks/useTheme";

const THUMBNAIL_HEIGHT = 160;

/** A private photo that opens in a sheet. */
const RequestPhoto = ({ photoUrl }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet();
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
      <Touchable aria-label={t("request.openPhoto")} onPress={sheet.open}>
        <Image source={{ uri }} style={styles.thumbnail} />
      </Touchable>
      <Sheet sheet={sheet} title={t("request.photo")}>
        <Image
          aria-label={t("request.photo")}
          role="img"
          source={{ uri }}
          resizeMode="contain"
          style={styles.photo}
        />
      </Sheet>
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
  photo: {
    width: "100%",
    aspectRatio: 3 / 4,
    borderRadius: radii.card,
    backgroundColor: colors.black,
  },
}));

export default RequestPhoto;
