import { Text } from "react-native";
import {
  getDefaultCameraDevice,
  useCameraPermission,
} from "react-native-vision-camera";
import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import QrCamera from "./QrCamera";

jest.mock("react-native-vision-camera", () => {
  const { View } = require("react-native");
  return {
    Camera: (props) => <View testID="camera" {...props} />,
    getDefaultCameraDevice: jest.fn(),
    useCameraPermission: jest.fn(),
    useObjectOutput: () => "object-output",
  };
});

function renderCamera({
  hasPermission = true,
  devicePromise = Promise.resolve({ id: "back-camera" }),
} = {}) {
  useCameraPermission.mockReturnValue({
    hasPermission,
    requestPermission: async () => hasPermission,
  });
  getDefaultCameraDevice.mockReturnValue(devicePromise);

  return renderAsync(
    <QrCamera
      isActive
      deniedFallback={<Text>Denied</Text>}
      unavailableFallback={<Text>Unavailable</Text>}
    >
      <Text>Viewfinder</Text>
    </QrCamera>,
  );
}

test("connects the QR output to the back camera", async () => {
  await renderCamera();

  expect(screen.getByTestId("camera").props).toMatchObject({
    device: { id: "back-camera" },
    isActive: true,
    outputs: ["object-output"],
  });
});

test("shows only the viewfinder while the camera device loads", async () => {
  await renderCamera({ devicePromise: new Promise(() => {}) });

  expect(screen.getByText("Viewfinder")).toBeOnTheScreen();
  expect(screen.queryByTestId("camera")).toBeNull();
});

test("shows deniedFallback when the permission is refused", async () => {
  await renderCamera({ hasPermission: false });

  expect(screen.getByText("Denied")).toBeOnTheScreen();
});

test("shows unavailableFallback on a phone without a back camera", async () => {
  await renderCamera({ devicePromise: Promise.resolve(undefined) });

  expect(screen.getByText("Unavailable")).toBeOnTheScreen();
});

test("shows unavailableFallback after a camera session error", async () => {
  await renderCamera();

  fireEvent(
    screen.getByTestId("camera"),
    "error",
    new Error("Camera is disabled"),
  );

  expect(screen.getByText("Unavailable")).toBeOnTheScreen();
});
