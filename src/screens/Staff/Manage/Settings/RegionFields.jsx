import { useTranslation } from "react-i18next";
import Lock from "lucide-react-native/icons/lock";
import SearchSelectField from "@components/form/SearchSelectField";
import Notice from "@components/Notice";
import { useDevice } from "@hooks/useDevice";
import { joinDetails } from "@utils/text";
import {
  CURRENCIES,
  describeCurrency,
  describeTimezone,
  TIMEZONES,
} from "./regionOptions";

/** @param {{ hostel: import("@api/generated/schema").HostelSettings }} props */
const RegionFields = ({ hostel }) => {
  const { t } = useTranslation();
  const { locale } = useDevice();

  return (
    <>
      <SearchSelectField
        name="timezone"
        label={t("hostelProfile.timezone")}
        description={t("hostelProfile.timezoneDescription")}
        searchLabel={t("select.searchTimezones")}
        values={TIMEZONES}
        describeValue={describeTimezone}
        suggestedValues={[locale.getTimezone()]}
      />
      {hostel.isCurrencyLocked ? (
        <Notice
          tone="neutral"
          icon={Lock}
          title={joinDetails([
            t("hostelProfile.currency"),
            describeCurrency(hostel.currency).label,
          ])}
          message={t("errors.CURRENCY_LOCKED")}
        />
      ) : (
        <SearchSelectField
          name="currency"
          label={t("hostelProfile.currency")}
          description={t("hostelProfile.currencyDescription")}
          searchLabel={t("select.searchCurrencies")}
          values={CURRENCIES}
          describeValue={describeCurrency}
          suggestedValues={locale.listCurrencies()}
        />
      )}
    </>
  );
};

export default RegionFields;
