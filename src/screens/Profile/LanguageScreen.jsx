import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import Check from "lucide-react-native/icons/check";
import Icon from "@components/Icon";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import { LANGUAGE_NAMES, LANGUAGES } from "@locales/languages";
import { languageSelected } from "@redux/slices/preferencesSlice";

const LanguageScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const selectedLanguage = useSelector((state) => state.preferences.language);

  return (
    <Screen title={t("language.title")}>
      <ScreenScrollView>
        <RowGroup role="radiogroup" aria-label={t("language.title")}>
          {[null, ...LANGUAGES].map((language) => (
            <ListRow
              key={language ?? "system"}
              role="radio"
              aria-checked={language === selectedLanguage}
              title={LANGUAGE_NAMES[language] ?? t("language.system")}
              trailing={
                language === selectedLanguage && (
                  <Icon icon={Check} color="info" />
                )
              }
              onPress={() => dispatch(languageSelected(language))}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
};

export default LanguageScreen;
