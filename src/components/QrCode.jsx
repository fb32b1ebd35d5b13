import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { radii, spacing } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";

/** Always dark on white with a margin, because scanners need that contrast. */
const QrCode = ({ value, label, size = 200 }) => {
  const styles = useStyles();

  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode value={value} size={size} />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  quietZone: {
    alignSelf: "center",
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
}));

export default QrCode;
