import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ExternalLink from "lucide-react-native/icons/external-link";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Card from "@components/Card";
import TextField from "@components/form/TextField";
import Notice from "@components/Notice";
import { useExternalApps } from "@hooks/useExternalApps";
import { MAX_SCORE } from "@screens/common/Feedback/scorePresentation";
import ScoreStars from "@screens/common/Feedback/ScoreStars";
import HostelFormScreen from "./HostelFormScreen";

const WEB_URL_PATTERN = /^https?:\/\/[^\s/]+\.\S+$/i;

/** Adds the scheme that people leave out when they type an address. */
function normalizeUrl(text) {
  const url = text.trim();
  return url === "" || url.includes("://") ? url : `https://${url}`;
}

const isWebUrl = (text) => WEB_URL_PATTERN.test(normalizeUrl(text));
const selectValues = (hostel) => ({ reviewUrl: hostel.reviewUrl ?? "" });
const buildChanges = (values) => ({
  reviewUrl: normalizeUrl(values.reviewUrl),
});

const ReviewIntroCard = () => {
  const { t } = useTranslation();

  return (
    <Card tone="info" style={styles.intro}>
      <ScoreStars score={MAX_SCORE} size={32} />
      <AppText variant="title" role="heading" aria-level={2} align="center">
        {t("setup.steps.reviewUrl.description")}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t("reviewUrl.intro")}
      </AppText>
    </Card>
  );
};

const ReviewUrlFields = () => {
  const { t } = useTranslation();
  const { openUrl } = useExternalApps();
  const reviewUrl = useWatch({ name: "reviewUrl" });

  return (
    <>
      <ReviewIntroCard />
      <TextField
        name="reviewUrl"
        label={t("reviewUrl.label")}
        description={t("reviewUrl.description")}
        placeholder="https://"
        maxLength={1000}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        validate={(text) => isWebUrl(text) || t("reviewUrl.invalid")}
      />
      <Button
        title={t("reviewUrl.open")}
        icon={ExternalLink}
        variant="secondary"
        isDisabled={!isWebUrl(reviewUrl)}
        onPress={() => openUrl(normalizeUrl(reviewUrl))}
      />
      <Notice
        tone="neutral"
        title={t("reviewUrl.policyTitle")}
        message={t("reviewUrl.policyMessage")}
      />
    </>
  );
};

const ReviewUrlEditorScreen = () => {
  const { t } = useTranslation();

  return (
    <HostelFormScreen
      title={t("reviewUrl.title")}
      selectValues={selectValues}
      buildChanges={buildChanges}
    >
      {() => <ReviewUrlFields />}
    </HostelFormScreen>
  );
};

const styles = StyleSheet.create({
  intro: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xl },
});

export default ReviewUrlEditorScreen;
