import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Camera,
  getDefaultCameraDevice,
  useCameraPermission,
} from "react-native-vision-camera";
import { useQrOutput } from "./useQrOutput";

const CameraPreview = ({ cameraDevice, isActive, onScan, onError }) => {
  const qrOutput = useQrOutput(onScan);

  return (
    <Camera
      device={cameraDevice}
      isActive={isActive}
      outputs={[qrOutput]}
      // Android's default SurfaceView does not support rounded corners or views above it.
      implementationMode="compatible"
      onError={onError}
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
  // Undefined while loading and null without a usable camera. useCameraDevice returns undefined for both.
  const [cameraDevice, setCameraDevice] = useState(undefined);
  const handleCameraError = useCallback(() => setCameraDevice(null), []);

  useEffect(() => {
    requestPermission().then(
      () => setIsRequestSettled(true),
      handleCameraError,
    );
    getDefaultCameraDevice("back").then(
      (device) => setCameraDevice(device ?? null),
      handleCameraError,
    );
  }, [handleCameraError, requestPermission]);

  if (isRequestSettled && !hasPermission) {
    return deniedFallback;
  }
  if (cameraDevice === null) {
    return unavailableFallback;
  }
  return (
    <View style={style}>
      {hasPermission && cameraDevice && (
        <CameraPreview
          cameraDevice={cameraDevice}
          isActive={isActive}
          onScan={onScan}
          onError={handleCameraError}
        />
      )}
      {children}
    </View>
  );
};

export default QrCamera;
