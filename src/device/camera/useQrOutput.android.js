import { useBarcodeScannerOutput } from "react-native-vision-camera-barcode-scanner";

// The hook recreates its output whenever this array's identity changes.
const BARCODE_FORMATS = ["qr-code"];

export function useQrOutput(onScan) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    // An error concerns one frame, and the next frame is scanned again.
    onError() {},
  });
}
