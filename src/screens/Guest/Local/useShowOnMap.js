import { useNavigation } from "@react-navigation/native";
import routeNames from "@utils/routeNames";

/** For a stack screen. Returns a function that opens Local's map on the tip or hostel with `selectedId`. */
export function useShowOnMap() {
  const navigation = useNavigation();

  return (selectedId) =>
    navigation.popTo(routeNames.tabs, {
      screen: routeNames.local,
      params: { view: "map", category: "all", selectedId },
    });
}
