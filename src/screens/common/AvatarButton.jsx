import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Avatar from "@components/Avatar";
import Touchable from "@components/Touchable";
import { useMe } from "@hooks/useAccount";
import { createThemedStyles } from "@hooks/useTheme";
import routeNames from "@utils/routeNames";

const AvatarButton = ({ isOverImage = false }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { user } = useMe();

  return (
    <Touchable
      aria-label={t("profile.title")}
      onPress={() => navigation.navigate(routeNames.profile)}
    >
      <Avatar name={user.displayName} style={isOverImage && styles.outlined} />
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  outlined: { borderWidth: 2, borderColor: colors.white },
}));

export default AvatarButton;
