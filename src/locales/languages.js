/** Each language's name in that language. */
export const LANGUAGE_NAMES = {
  en: "English",
  es: "Español",
  pt: "Português",
  fr: "Français",
  de: "Deutsch",
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

export const DEFAULT_LANGUAGE = "en";
