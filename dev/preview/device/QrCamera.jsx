import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/scales";
import TextBox from "@components/TextBox";

const QrCamera = ({
  onScan,
  deniedFallback,
  unavailableFallback,
  style,
  children,
}) => {
  // The dev panel and the browser tests set these keys.
  if (sessionStorage.getItem("isCameraPermissionDenied") === "true") {
    return deniedFallback;
  }
  if (sessionStorage.getItem("isCameraUnavailable") === "true") {
    return unavailableFallback;
  }
  return (
    <View style={style}>
      {children}
      <View style={styles.input}>
        <TextBox
          aria-label="QR code text"
          placeholder="Paste a code and press Enter"
          onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  input: { margin: spacing.md, marginTop: 0 },
});

export default QrCamera;
