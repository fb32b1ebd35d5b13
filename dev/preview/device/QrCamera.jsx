import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/scales";
import TextBox from "@components/TextBox";

const QrCamera = ({ onScan, style, children }) => (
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

const styles = StyleSheet.create({
  input: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
  },
});

export default QrCamera;
