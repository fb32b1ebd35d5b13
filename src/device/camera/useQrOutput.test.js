import { renderHook } from "@testing-library/react-native";
import { useQrOutput as useAndroidQrOutput } from "./useQrOutput.android";
import { useQrOutput as useIosQrOutput } from "./useQrOutput.ios";

// Each mocked hook returns its options, so that a test can call the callbacks.
jest.mock("react-native-vision-camera", () => ({
  isScannedCode: (object) => "value" in object,
  useObjectOutput: (options) => options,
}));
jest.mock("react-native-vision-camera-barcode-scanner", () => ({
  useBarcodeScannerOutput: (options) => options,
}));

function renderOutput(useQrOutput) {
  const onScan = jest.fn();
  const { result } = renderHook(() => useQrOutput(onScan));
  return { options: result.current, onScan };
}

describe("on Android", () => {
  test("scans only QR codes", () => {
    expect(renderOutput(useAndroidQrOutput).options.barcodeFormats).toEqual([
      "qr-code",
    ]);
  });

  test("reports the text of a code", () => {
    const { options, onScan } = renderOutput(useAndroidQrOutput);

    options.onBarcodeScanned([{ rawValue: "7K4M9Q" }]);

    expect(onScan).toHaveBeenCalledWith("7K4M9Q");
  });

  test("ignores a frame without a code", () => {
    const { options, onScan } = renderOutput(useAndroidQrOutput);

    options.onBarcodeScanned([]);

    expect(onScan).not.toHaveBeenCalled();
  });
});

describe("on iOS", () => {
  test("scans only QR codes", () => {
    expect(renderOutput(useIosQrOutput).options.types).toEqual(["qr"]);
  });

  test("reports the text of a code", () => {
    const { options, onScan } = renderOutput(useIosQrOutput);

    options.onObjectsScanned([{ type: "qr", value: "7K4M9Q" }]);

    expect(onScan).toHaveBeenCalledWith("7K4M9Q");
  });

  test("ignores a frame without a code", () => {
    const { options, onScan } = renderOutput(useIosQrOutput);

    options.onObjectsScanned([]);

    expect(onScan).not.toHaveBeenCalled();
  });
});
