import { StyleSheet, useColorScheme } from "react-native";
import colors from "@assets/colors";

export function useTheme() {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  return { colorScheme, colors: colors[colorScheme] };
}

/** Returns a hook that gives `defineStyles(colors)` for the current colour scheme. */
export function createThemedStyles(defineStyles) {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(colors.light)),
    dark: StyleSheet.create(defineStyles(colors.dark)),
  };

  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
