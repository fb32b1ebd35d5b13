import { View } from "react-native";
import { radii } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";
import Icon from "../Icon";

export const PIN_SHADOW = "0 2px 6px rgba(18, 18, 18, 0.28)";

/** The frame keeps its size when the pin is selected, so the map need not anchor it again. */
const MapPin = ({ icon, isSelected = false }) => {
  const styles = useStyles();

  return (
    <View collapsable={false} style={styles.frame}>
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <Icon
          icon={icon}
          size={isSelected ? 22 : 18}
          color={isSelected ? "onPrimary" : "black"}
        />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
  },
  pin: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.white,
    boxShadow: PIN_SHADOW,
  },
  selectedPin: { width: 48, height: 48, backgroundColor: colors.primary },
}));

export default MapPin;
