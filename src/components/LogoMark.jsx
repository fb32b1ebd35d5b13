import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import colors from "@assets/colors";
import illustrations from "@assets/illustrations.json";
import { radii, sizes } from "@assets/scales";

const LogoMark = ({ size = sizes.touchTarget }) => (
  <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
    <SvgXml
      xml={illustrations.logoMark}
      width={size * 0.66}
      height={size * 0.66}
    />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input,
    backgroundColor: colors.light.accent,
  },
});

export default LogoMark;
