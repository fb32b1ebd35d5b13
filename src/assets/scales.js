export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { input: 12, card: 16, sheet: 24, pill: 999 };

/** Control heights are minimums: a control grows with its text. */
export const sizes = {
  button: 52,
  smallButton: 36,
  input: 50,
  touchTarget: 44,
  narrowScreen: 360,
};

export const typeScale = {
  display: { fontSize: 28, lineHeight: 34, weight: "bold", maxScale: 1.5 },
  title: { fontSize: 22, lineHeight: 28, weight: "bold", maxScale: 1.7 },
  heading: { fontSize: 17, lineHeight: 22, weight: "bold" },
  body: { fontSize: 15, lineHeight: 21, weight: "regular" },
  small: { fontSize: 13, lineHeight: 18, weight: "regular" },
  caption: { fontSize: 12, lineHeight: 16, weight: "regular" },
};

export const shadows = { raised: "0 6px 20px rgba(18, 18, 18, 0.12)" };
