import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Column from "@components/Column";
import ChoiceField from "@components/form/ChoiceField";
import DateField from "@components/form/DateField";
import FieldRow from "@components/form/FieldRow";
import TimeField from "@components/form/TimeField";
import { formatRelativeDate, getInstant, getLocalDate } from "@utils/dates";

const TIMINGS = ["now", "scheduled"];

const CampaignTimingFields = ({ timezone }) => {
  const { t } = useTranslation();
  const timing = useWatch({ name: "timing" });
  const timingOptions = TIMINGS.map((value) => ({
    value,
    label: t(`campaignEditor.timings.${value}`),
  }));

  const validateFutureTime = (time, { date }) =>
    Date.parse(getInstant({ date, time, timezone })) > Date.now() ||
    t("errors.SEND_AT_IN_PAST");

  return (
    <Column gap="md">
      <ChoiceField
        name="timing"
        label={t("campaign.sendAt")}
        options={timingOptions}
        isSegmented
      />
      {timing === "scheduled" && (
        <FieldRow>
          <DateField
            name="date"
            label={t("campaignEditor.date")}
            minDate={getLocalDate(timezone)}
            formatValue={(date) => formatRelativeDate(date, timezone)}
            isRequired
          />
          <TimeField
            name="time"
            label={t("campaignEditor.time")}
            isRequired
            validate={validateFutureTime}
          />
        </FieldRow>
      )}
    </Column>
  );
};

export default CampaignTimingFields;
