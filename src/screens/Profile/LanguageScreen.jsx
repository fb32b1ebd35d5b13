import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import OptionList from "@components/OptionList";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import { LANGUAGE_NAMES, LANGUAGES } from "@locales/languages";
import { languageSelected } from "@redux/slices/preferencesSlice";

const LanguageScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const selectedLanguage = useSelector((state) => state.preferences.language);

  const options = [
    { value: null, title: t("language.system") },
    ...LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] })),
  ];

  return (
    <Screen title={t("language.title")}>
      <ScreenScrollView>
        <OptionList
          label={t("language.title")}
          options={options}
          value={selectedLanguage}
          onChange={(language) => dispatch(languageSelected(language))}
        />
      </ScreenScrollView>
    </Screen>
  );
};

export default LanguageScreen;
