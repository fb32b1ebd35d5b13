import { t } from "i18next";

// A form stores a standard question under its English label, and each reader sees it in their own language.
const TYPES_BY_KEY = {
  cleanliness: "rating",
  staff: "rating",
  atmosphere: "rating",
  value: "rating",
  location: "rating",
  safety: "rating",
  sleep: "rating",
  improvement: "text",
  summary: "text",
};
const KEYS = Object.keys(TYPES_BY_KEY);

const getTranslatedLabel = (key) => t(`feedback.questions.${key}`);
const getEnglishLabel = (key) => t(`feedback.questions.${key}`, { lng: "en" });

export function listStandardQuestions() {
  return KEYS.map((key) => ({
    type: TYPES_BY_KEY[key],
    label: getTranslatedLabel(key),
  }));
}

export function isStandardLabel(displayLabel) {
  return KEYS.some((key) => getTranslatedLabel(key) === displayLabel);
}

export function getDisplayLabel(storedLabel) {
  const matchingKey = KEYS.find((key) => getEnglishLabel(key) === storedLabel);
  return matchingKey ? getTranslatedLabel(matchingKey) : storedLabel;
}

export function getStoredLabel(displayLabel) {
  const matchingKey = KEYS.find(
    (key) => getTranslatedLabel(key) === displayLabel,
  );
  return matchingKey ? getEnglishLabel(matchingKey) : displayLabel;
}
