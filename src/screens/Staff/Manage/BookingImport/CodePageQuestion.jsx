import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import TextButton from "@components/TextButton";
import QuestionCard from "./QuestionCard";

const INITIAL_OPTION_COUNT = 3;

export function listCodePageOptions({ codePageOptions }) {
  return codePageOptions.map(({ codePage, sampleText }) => ({
    value: codePage,
    title: sampleText,
  }));
}

const CodePageQuestion = ({ layout, onAnswer }) => {
  const { t } = useTranslation();
  const [optionCount, setOptionCount] = useState(INITIAL_OPTION_COUNT);
  const options = listCodePageOptions(layout);

  return (
    <QuestionCard
      question={t("bookingImport.codePageQuestion")}
      message={t("bookingImport.codePageQuestionMessage")}
      options={options.slice(0, optionCount)}
      onAnswer={onAnswer}
    >
      {optionCount < options.length ? (
        <TextButton
          title={t("bookingImport.moreCodePages")}
          onPress={() => setOptionCount(options.length)}
        />
      ) : (
        <AppText variant="small" color="textSecondary" align="center">
          {t("bookingImport.noCodePageMatches")}
        </AppText>
      )}
    </QuestionCard>
  );
};

export default CodePageQuestion;
