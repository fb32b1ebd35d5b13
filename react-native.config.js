module.exports = {
  dependencies: {
    // iOS scans QR codes with the camera's own object output.
    "react-native-vision-camera-barcode-scanner": { platforms: { ios: null } },
  },
};
