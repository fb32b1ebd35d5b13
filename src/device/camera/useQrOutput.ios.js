import { isScannedCode, useObjectOutput } from "react-native-vision-camera";

// The hook recreates its output whenever this array's identity changes.
const OBJECT_TYPES = ["qr"];

export function useQrOutput(onScan) {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onScan(text);
      }
    },
  });
}
