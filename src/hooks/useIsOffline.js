import { useSelector } from "react-redux";
import { selectIsOffline } from "@redux/slices/connectionSlice";

export function useIsOffline() {
  return useSelector(selectIsOffline);
}
