import { useTranslation } from "react-i18next";
import { useAppConfig } from "./useAppConfig";

/** Returns `{ name, title, url }` for each legal document that the server has configured. */
export function useLegalLinks() {
  const { t } = useTranslation();
  const appConfig = useAppConfig();

  return [
    { name: "terms", title: t("legal.terms"), url: appConfig?.termsUrl },
    {
      name: "privacyPolicy",
      title: t("legal.privacyPolicy"),
      url: appConfig?.privacyUrl,
    },
  ].filter(({ url }) => url);
}
