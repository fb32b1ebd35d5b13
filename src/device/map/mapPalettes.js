// Water differs from the accent colour, so that the tab bar keeps its edge over the sea.
const mapPalettes = {
  light: {
    land: "#F1F3F5",
    water: "#93C8E6",
    park: "#D3EACF",
    sand: "#F7EED5",
    building: "#E2E6EB",
    road: "#FFFFFF",
    roadOutline: "#D7DDE3",
    grid: "#B9CFDD",
    label: "#566978",
    labelHalo: "#FFFFFF",
    waterLabel: "#1F506E",
    parkLabel: "#3F7549",
    landmarkLabel: "#86684A",
  },
  dark: {
    land: "#0E1317",
    water: "#0F2633",
    park: "#172C20",
    sand: "#29271D",
    building: "#1A2229",
    road: "#2B363F",
    roadOutline: "#0E1317",
    grid: "#2B3D4A",
    label: "#9FB0BD",
    labelHalo: "#0E1317",
    waterLabel: "#7FB2D0",
    parkLabel: "#86BD92",
    landmarkLabel: "#CDB08E",
  },
};

export default mapPalettes;
