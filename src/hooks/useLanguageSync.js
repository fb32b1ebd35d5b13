import { useEffect, useLayoutEffect } from "react";
import { useSelector } from "react-redux";
import { changeLanguage } from "i18next";
import { useUpdateMeMutation } from "@api";
import { DEFAULT_LANGUAGE, LANGUAGES } from "@locales/languages";
import { useMe } from "./useAccount";
import { useDevice } from "./useDevice";
import { useIsOffline } from "./useIsOffline";

/** Applies the selected or the phone's language, and stores it on the account for emails and notifications. */
export function useLanguageSync() {
  const { locale } = useDevice();
  const selectedLanguage = useSelector((state) => state.preferences.language);
  const language =
    selectedLanguage ?? locale.findBestLanguage(LANGUAGES) ?? DEFAULT_LANGUAGE;
  const accountLanguage = useMe()?.user.locale;
  const isOffline = useIsOffline();
  const [updateMe] = useUpdateMeMutation();

  useLayoutEffect(() => {
    changeLanguage(language);
  }, [language]);

  useEffect(() => {
    if (!isOffline && accountLanguage && accountLanguage !== language) {
      updateMe({ body: { locale: language } });
    }
  }, [accountLanguage, isOffline, language, updateMe]);
}
