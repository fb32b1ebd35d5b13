import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useNavigation } from "@react-navigation/native";
import { selectMode } from "@redux/accountSelectors";
import { permissionPrompted } from "@redux/slices/notificationsSlice";
import routeNames from "@utils/routeNames";
import { selectGrantedAccess } from "./routeAccess";

/** The current mode, when the permission screen is due in it. */
function selectModeToPrompt(state) {
  const { permissionStatus, promptedModes } = state.notifications;
  const mode = selectMode(state);
  const isDue =
    permissionStatus === "undetermined" &&
    !promptedModes.includes(mode) &&
    selectGrantedAccess(state).includes(
      mode === "staff" ? "staff" : "activeGuest",
    );
  return isDue ? mode : null;
}

/** Opens the permission screen once after joining a stay, and once on entering staff mode. */
export function usePermissionPrompt() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const modeToPrompt = useSelector(selectModeToPrompt);

  useEffect(() => {
    if (modeToPrompt) {
      navigation.navigate(routeNames.notificationPermission);
      dispatch(permissionPrompted(modeToPrompt));
    }
  }, [dispatch, modeToPrompt, navigation]);
}
