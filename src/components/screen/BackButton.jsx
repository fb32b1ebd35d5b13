import { useTranslation } from "react-i18next";
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import IconButton from "../IconButton";

/** Renders nothing on a tab or on the first screen of the stack. */
const BackButton = ({ variant }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const hasPreviousScreen = useNavigationState(
    (state) => state.type === "stack" && state.routes[0].key !== route.key,
  );

  return (
    hasPreviousScreen && (
      <IconButton
        icon={ChevronLeft}
        label={t("common.back")}
        variant={variant}
        onPress={navigation.goBack}
      />
    )
  );
};

export default BackButton;
