import i18n from "i18next";
import merge from "lodash/merge";
import { initReactI18next } from "react-i18next";
import moment from "@utils/moment";
import { DEFAULT_LANGUAGE } from "./languages";

// Each language is a list of per-feature catalogs. Only the languages in use are evaluated.
const CATALOG_LOADERS = {
  en: () => require("./en").default,
  es: () => require("./es").default,
  pt: () => require("./pt").default,
  fr: () => require("./fr").default,
  de: () => require("./de").default,
};

const catalogBackend = {
  type: "backend",
  init() {},
  read: (language, namespace, callback) =>
    callback(null, merge({}, ...CATALOG_LOADERS[language]())),
};

i18n.on("languageChanged", (language) => moment.locale(language));
i18n
  .use(catalogBackend)
  .use(initReactI18next)
  .init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React renders the result as text.
    interpolation: { escapeValue: false },
  });
