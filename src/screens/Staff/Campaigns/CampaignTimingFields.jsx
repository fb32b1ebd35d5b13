import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Column from "@components/Column";
import ChoiceField from "@components/form/ChoiceField";
import FutureDateTimeFields from "@screens/common/FutureDateTimeFields";

const TIMINGS = ["now", "scheduled"];

const CampaignTimingFields = () => {
  const { t } = useTranslation();
  const timing = useWatch({ name: "timing" });
  const timingOptions = TIMINGS.map((value) => ({
    value,
    label: t(`campaignEditor.timings.${value}`),
  }));

  return (
    <Column gap="md">
      <ChoiceField
        name="timing"
        label={t("campaign.sendAt")}
        options={timingOptions}
        isSegmented
      />
      {timing === "scheduled" && (
        <FutureDateTimeFields
          dateLabel={t("campaignEditor.date")}
          timeLabel={t("campaignEditor.time")}
          pastTimeMessage={t("errors.SEND_AT_IN_PAST")}
        />
      )}
    </Column>
  );
};

export default CampaignTimingFields;
