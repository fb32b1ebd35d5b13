// Identical in both schemes: pictures, avatars and QR codes do not change with the scheme.
const fixedColors = {
  white: "#FFFFFF",
  black: "#121212",
  rating: "#F4B942",
  countBadge: "#C92A3A",
  offlineBanner: "#12304A",
  backdrop: "rgba(8, 12, 16, 0.55)",
  transparent: "transparent",
};

export const avatarColors = [
  "#FBD9A0",
  "#BBDEF0",
  "#BFE5D6",
  "#F7C8BA",
  "#DDCDEA",
];

const colors = {
  light: {
    ...fixedColors,
    background: "#FFFFFF",
    card: "#FFFFFF",
    surface: "#F3F5F7",
    border: "#E5E7EB",
    text: "#121212",
    textSecondary: "#566978",
    primary: "#121212",
    onPrimary: "#FFFFFF",
    accent: "#BBDEF0",
    onAccent: "#121212",
    info: "#14587A",
    infoBackground: "#E9F4FA",
    success: "#17703F",
    successBackground: "#E3F4EA",
    warning: "#7D5200",
    warningBackground: "#FFF3D1",
    error: "#B8232F",
    errorBackground: "#FDE9EA",
    illustrationBackground: "transparent",
  },
  dark: {
    ...fixedColors,
    background: "#0E1317",
    card: "#151C22",
    surface: "#1A2229",
    border: "#26313A",
    text: "#F2F5F7",
    textSecondary: "#9DB0BD",
    primary: "#BBDEF0",
    onPrimary: "#121212",
    accent: "#1D3A4B",
    onAccent: "#F2F5F7",
    info: "#8FCBEA",
    infoBackground: "#15262F",
    success: "#6FD39B",
    successBackground: "#12301F",
    warning: "#F4C663",
    warningBackground: "#372A0C",
    error: "#FF9098",
    errorBackground: "#3B161A",
    illustrationBackground: "#E6F3FA",
  },
};

/** The foreground and background colour names of each `tone` prop value. */
export const tones = {
  neutral: { foreground: "textSecondary", background: "surface" },
  accent: { foreground: "onAccent", background: "accent" },
  primary: { foreground: "onPrimary", background: "primary" },
  info: { foreground: "info", background: "infoBackground" },
  success: { foreground: "success", background: "successBackground" },
  warning: { foreground: "warning", background: "warningBackground" },
  error: { foreground: "error", background: "errorBackground" },
  overImage: { foreground: "black", background: "white" },
};

export default colors;
