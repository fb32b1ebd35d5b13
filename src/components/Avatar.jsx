import { StyleSheet, View } from "react-native";
import sumBy from "lodash/sumBy";
import { avatarColors } from "@assets/colors";
import { radii, sizes } from "@assets/scales";
import { getInitials } from "@utils/text";
import AppText from "./AppText";

function getAvatarColor(name) {
  const codePointSum = sumBy(Array.from(name), (character) =>
    character.codePointAt(0),
  );
  return avatarColors[codePointSum % avatarColors.length];
}

const Avatar = ({ name, size = sizes.touchTarget, style }) => (
  <View
    aria-hidden
    style={[
      styles.circle,
      { width: size, height: size, backgroundColor: getAvatarColor(name) },
      style,
    ]}
  >
    <AppText
      weight="bold"
      color="black"
      allowFontScaling={false}
      style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
    >
      {getInitials(name)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});

export default Avatar;
