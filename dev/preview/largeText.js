import { Dimensions, StyleSheet, Text, TextInput } from "react-native";

const FONT_SCALE = 2;

function scaleTextStyle({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier = FONT_SCALE,
}) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  if (!fontSize || !allowFontScaling) {
    return style;
  }

  const scale = Math.min(FONT_SCALE, maxFontSizeMultiplier);
  return [
    style,
    {
      fontSize: fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    },
  ];
}

/** react-native-web has no text size setting. With `isLargeText`, this scales text as a phone set to 200% does. */
export function applyLargeTextSetting() {
  if (sessionStorage.getItem("isLargeText") !== "true") {
    return;
  }

  const getDimensions = Dimensions.get;
  Dimensions.get = (name) =>
    Object.assign(getDimensions(name), { fontScale: FONT_SCALE });

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: scaleTextStyle(props) }, ref);
  }
}
