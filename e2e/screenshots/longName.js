// The maximum length of a display name, 60 characters.
export const LONG_NAME =
  "Maximilian Wolfeschlegelsteinhausen de la Santísima Trinidad";
