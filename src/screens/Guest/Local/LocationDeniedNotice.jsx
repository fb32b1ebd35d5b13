import { Linking } from "react-native";
import { useTranslation } from "react-i18next";
import LocateOff from "lucide-react-native/icons/locate-off";
import Notice from "@components/Notice";
import TextButton from "@components/TextButton";

const LocationDeniedNotice = () => {
  const { t } = useTranslation();

  return (
    <Notice
      icon={LocateOff}
      message={t("local.locationDenied")}
      action={
        <TextButton
          title={t("common.settings")}
          onPress={() => Linking.openSettings()}
        />
      }
    />
  );
};

export default LocationDeniedNotice;
