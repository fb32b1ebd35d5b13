import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import Lock from "lucide-react-native/icons/lock";
import SelectField from "@components/form/SelectField";
import Notice from "@components/Notice";
import { joinDetails } from "@utils/text";
import { CURRENCY_OPTIONS, listTimezoneOptions } from "./regionOptions";

/** @param {{ hostel: import("@api/generated/schema").HostelSettings }} props */
const RegionFields = ({ hostel }) => {
  const { t, i18n } = useTranslation();
  const timezoneOptions = useMemo(
    () =>
      listTimezoneOptions({
        currentTimezone: hostel.timezone,
        language: i18n.language,
      }),
    [hostel.timezone, i18n.language],
  );

  return (
    <>
      <SelectField
        name="timezone"
        label={t("hostelProfile.timezone")}
        description={t("hostelProfile.timezoneDescription")}
        options={timezoneOptions}
        isSearchable
      />
      {hostel.isCurrencyLocked ? (
        <Notice
          tone="neutral"
          icon={Lock}
          title={joinDetails([t("hostelProfile.currency"), hostel.currency])}
          message={t("errors.CURRENCY_LOCKED")}
        />
      ) : (
        <SelectField
          name="currency"
          label={t("hostelProfile.currency")}
          description={t("hostelProfile.currencyDescription")}
          options={CURRENCY_OPTIONS}
          isSearchable
        />
      )}
    </>
  );
};

export default RegionFields;
