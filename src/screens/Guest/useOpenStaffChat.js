import { useNavigation } from "@react-navigation/native";
import routeNames from "@utils/routeNames";

/** Returns a function that opens the guest's chat with staff, with an optional `draftText` in the composer. */
export function useOpenStaffChat() {
  const navigation = useNavigation();

  return (draftText) =>
    navigation.popTo(routeNames.tabs, {
      screen: routeNames.inbox,
      params: { segment: "chat", draftText },
    });
}
