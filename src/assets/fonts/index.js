// Each file is named after its PostScript name, so Android and iOS resolve the same family name.
const fonts = {
  regular: "Roboto-Regular",
  medium: "Roboto-Medium",
  bold: "Roboto-Bold",
};

export default fonts;
