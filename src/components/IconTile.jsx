import { StyleSheet, View } from "react-native";
import { tones } from "@assets/colors";
import { radii, sizes } from "@assets/scales";
import { useTheme } from "@hooks/useTheme";
import Icon from "./Icon";

const IconTile = ({
  icon,
  tone = "info",
  size = sizes.touchTarget,
  isRound = false,
}) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? radii.pill : radii.input,
  };

  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon
        icon={icon}
        color={foreground}
        size={size < sizes.touchTarget ? 18 : 22}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});

export default IconTile;
