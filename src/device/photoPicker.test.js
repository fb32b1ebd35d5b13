import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { VisionCamera } from "react-native-vision-camera";
import { photoPicker } from "./photoPicker";

jest.mock("react-native-image-picker", () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock("react-native-vision-camera", () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

const buildResponse = (fileName) => ({
  assets: [{ uri: `file:///cache/${fileName}`, fileName, type: "image/jpeg" }],
});

beforeEach(() => {
  jest.clearAllMocks();
  VisionCamera.requestCameraPermission.mockResolvedValue(true);
  launchImageLibrary.mockResolvedValue(buildResponse("library.jpg"));
  launchCamera.mockResolvedValue(buildResponse("camera.jpg"));
});

test("returns a library photo as a FormData file", async () => {
  expect(await photoPicker.pickPhoto("library")).toEqual({
    uri: "file:///cache/library.jpg",
    file: {
      uri: "file:///cache/library.jpg",
      name: "library.jpg",
      type: "image/jpeg",
    },
  });
});

test("asks the library for JPEG in place of HEIC", async () => {
  await photoPicker.pickPhoto("library");

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ assetRepresentationMode: "compatible" }),
  );
});

test("requests no permission for the library", async () => {
  await photoPicker.pickPhoto("library");

  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test("returns null when the user cancels", async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhoto("library")).toBeNull();
});

test("takes a photo once the camera permission is granted", async () => {
  expect(await photoPicker.pickPhoto("camera")).toMatchObject({
    uri: "file:///cache/camera.jpg",
  });
});

test("rejects with CAMERA_DENIED when the permission is refused", async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  await expect(photoPicker.pickPhoto("camera")).rejects.toMatchObject({
    code: "CAMERA_DENIED",
  });
});

test("rejects with CAMERA_UNAVAILABLE on a phone without a camera", async () => {
  launchCamera.mockResolvedValue({ errorCode: "camera_unavailable" });

  await expect(photoPicker.pickPhoto("camera")).rejects.toMatchObject({
    code: "CAMERA_UNAVAILABLE",
  });
});
