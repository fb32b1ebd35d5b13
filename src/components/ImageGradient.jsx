import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import colors from "@assets/colors";

const COLOR = colors.dark.background;

/** Darkens the top and bottom of a picture, under the status bar and under text. */
const ImageGradient = ({ topOpacity = 0.5, bottomOpacity = 0.9 }) => {
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={COLOR} stopOpacity={topOpacity} />
            <Stop offset="0.3" stopColor={COLOR} stopOpacity={0.05} />
            <Stop
              offset="0.62"
              stopColor={COLOR}
              stopOpacity={bottomOpacity * 0.65}
            />
            <Stop offset="1" stopColor={COLOR} stopOpacity={bottomOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

export default ImageGradient;
