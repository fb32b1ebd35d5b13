const mapPalettes = {
  light: {
    land: "#F1F3F5",
    water: "#BBDEF0",
    park: "#D3EACF",
    sand: "#F7EED5",
    building: "#E2E6EB",
    road: "#FFFFFF",
    roadOutline: "#D7DDE3",
    grid: "#B9CFDD",
    label: "#566978",
    labelHalo: "#FFFFFF",
    waterLabel: "#2C6080",
    parkLabel: "#3F7549",
    landmarkLabel: "#86684A",
  },
  dark: {
    land: "#0E1317",
    water: "#12303F",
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
