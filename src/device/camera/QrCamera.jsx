import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
} from "react-native-vision-camera";
import { useQrOutput } from "./useQrOutput";

const CameraPreview = ({ cameraDevice, isActive, onScan }) => {
  const qrOutput = useQrOutput(onScan);

  return (
    <Camera
      device={cameraDevice}
      isActive={isActive}
      outputs={[qrOutput]}
      style={StyleSheet.absoluteFill}
    />
  );
};

/** Shows the back camera under `children` and calls `onScan(text)` for each frame with a QR code. */
const QrCamera = ({
  isActive,
  onScan,
  deniedFallback,
  unavailableFallback,
  style,
  children,
}) => {
  const { hasPermission, requestPermission } = useCameraPermission();
  const [isRequestSettled, setIsRequestSettled] = useState(false);
  const cameraDevice = useCameraDevice("back");

  useEffect(() => {
    requestPermission().finally(() => setIsRequestSettled(true));
  }, [requestPermission]);

  if (isRequestSettled && !hasPermission) {
    return deniedFallback;
  }
  if (isRequestSettled && !cameraDevice) {
    return unavailableFallback;
  }
  return (
    <View style={style}>
      {hasPermission && cameraDevice && (
        <CameraPreview
          cameraDevice={cameraDevice}
          isActive={isActive}
          onScan={onScan}
        />
      )}
      {children}
    </View>
  );
};

export default QrCamera;
