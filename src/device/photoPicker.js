import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { VisionCamera } from "react-native-vision-camera";

// The server cannot decode HEIC. The compatible representation is JPEG.
const PICKER_OPTIONS = {
  mediaType: "photo",
  maxWidth: 2000,
  maxHeight: 2000,
  quality: 0.8,
  assetRepresentationMode: "compatible",
};

const ERROR_CODES = {
  permission: "CAMERA_DENIED",
  camera_unavailable: "CAMERA_UNAVAILABLE",
};

async function launchPermittedCamera(options) {
  // Android refuses the camera intent while the manifest's CAMERA permission is not granted.
  const isGranted = await VisionCamera.requestCameraPermission();
  return isGranted ? launchCamera(options) : { errorCode: "permission" };
}

const LAUNCHERS = {
  library: launchImageLibrary,
  camera: launchPermittedCamera,
};

export const photoPicker = {
  /**
   * @param {"library" | "camera"} source
   * @returns `uri` for an Image and `file` for createMultipartBody, or null when the user cancels.
   */
  async pickPhoto(source) {
    const { didCancel, errorCode, assets } =
      await LAUNCHERS[source](PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw Object.assign(
        new Error(`The photo picker failed with errorCode=${errorCode}`),
        { code: ERROR_CODES[errorCode] },
      );
    }

    const [{ uri, fileName, type }] = assets;
    return { uri, file: { uri, name: fileName, type } };
  },
};
