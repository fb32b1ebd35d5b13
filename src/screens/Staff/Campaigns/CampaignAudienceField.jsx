import { useTranslation } from "react-i18next";
import Users from "lucide-react-native/icons/users";
import Column from "@components/Column";
import ChoiceField from "@components/form/ChoiceField";
import IconText from "@components/IconText";

const AUDIENCES = [
  "in_house",
  "arriving_today",
  "departing_tomorrow",
  "checked_in",
];

export function formatAudienceSize(t, { currentData: counts, isError }) {
  if (!counts) {
    return t(
      isError ? "campaignEditor.countUnavailable" : "campaignEditor.counting",
    );
  }
  const recipientText = t("campaignEditor.recipientCount", {
    count: counts.recipientCount,
  });
  const skippedText = t("campaignEditor.skippedCount", {
    count: counts.skippedCount,
  });
  return counts.skippedCount > 0
    ? `${recipientText}, ${skippedText}`
    : recipientText;
}

const CampaignAudienceField = ({ countQuery }) => {
  const { t } = useTranslation();
  const options = AUDIENCES.map((value) => ({
    value,
    label: t(`campaign.audiences.${value}`),
  }));

  return (
    <Column gap="xs">
      <ChoiceField
        name="audience"
        label={t("campaign.audience")}
        options={options}
      />
      <IconText icon={Users} text={formatAudienceSize(t, countQuery)} />
    </Column>
  );
};

export default CampaignAudienceField;
