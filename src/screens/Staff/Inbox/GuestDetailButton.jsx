import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import UserRound from "lucide-react-native/icons/user-round";
import IconButton from "@components/IconButton";
import routeNames from "@utils/routeNames";

const GuestDetailButton = ({ stayId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={UserRound}
      label={t("staffInbox.openGuest")}
      onPress={() => navigation.navigate(routeNames.guestDetail, { stayId })}
    />
  );
};

export default GuestDetailButton;
