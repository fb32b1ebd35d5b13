import { useSelector } from "react-redux";
import { useIsFocused } from "@react-navigation/native";
import { api } from "@api";

const selectIsAppActive = (state) => state[api.reducerPath].config.focused;

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsScreenVisible() {
  const isAppActive = useSelector(selectIsAppActive);
  return useIsFocused() && isAppActive;
}
