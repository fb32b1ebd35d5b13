import { useContext } from "react";
import DeviceContext from "@context/DeviceContext";

export function useDevice() {
  return useContext(DeviceContext);
}
