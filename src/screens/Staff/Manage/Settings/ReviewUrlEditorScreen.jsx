import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import ExternalLink from "lucide-react-native/icons/external-link";
import AppText from "@components/AppText";
import Button from "@components/Button";
import TextField from "@components/form/TextField";
import Notice from "@components/Notice";
import { useDevice } from "@hooks/useDevice";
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

const ReviewUrlFields = () => {
  const { t } = useTranslation();
  const { links } = useDevice();
  const reviewUrl = useWatch({ name: "reviewUrl" });

  return (
    <>
      <AppText color="textSecondary">{t("reviewUrl.intro")}</AppText>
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
        onPress={() => links.openUrl(normalizeUrl(reviewUrl))}
      />
      <Notice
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

export default ReviewUrlEditorScreen;
