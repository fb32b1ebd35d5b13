import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { useActiveStay, useMode } from "@hooks/useAccount";
import routeNames from "@utils/routeNames";

/** Returns the stay that the Extras tab shows, or undefined while the account has no such tab. */
export function useOrderableStay() {
  const mode = useMode();
  const stay = useActiveStay();
  return mode === "guest" && stay?.accessStatus === "active" ? stay : undefined;
}

/** Returns the Button props that open the Extras tab, or undefined while there is none. */
export function useBrowseExtrasAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stay = useOrderableStay();

  return (
    stay && {
      title: t("extras.browse"),
      onPress: () =>
        navigation.popTo(routeNames.tabs, { screen: routeNames.extras }),
    }
  );
}
