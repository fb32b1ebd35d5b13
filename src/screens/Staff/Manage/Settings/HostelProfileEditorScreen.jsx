import { useTranslation } from "react-i18next";
import pick from "lodash/pick";
import images from "@assets/images";
import FieldRow from "@components/form/FieldRow";
import TextField from "@components/form/TextField";
import TimeField from "@components/form/TimeField";
import SectionHeader from "@components/SectionHeader";
import ContentImageField from "@screens/common/ContentImageField";
import PositionField from "@screens/common/PositionField";
import { validateEmailAddress } from "@utils/emailAddress";
import { getPosition } from "@utils/positions";
import HostelFormScreen from "./HostelFormScreen";
import RegionFields from "./RegionFields";

const FIELD_NAMES = [
  "coverImageUrl",
  "name",
  "address",
  "phone",
  "contactEmail",
  "checkInTime",
  "checkOutTime",
  "timezone",
  "currency",
];

function selectValues(hostel) {
  return { ...pick(hostel, FIELD_NAMES), position: getPosition(hostel) };
}

function buildChanges({ position, currency, ...values }, hostel) {
  // A draft can hold a currency from before the first order.
  return {
    ...values,
    ...position,
    currency: hostel.isCurrencyLocked ? undefined : currency,
  };
}

const HostelProfileEditorScreen = () => {
  const { t } = useTranslation();

  return (
    <HostelFormScreen
      title={t("hostelProfile.title")}
      selectValues={selectValues}
      buildChanges={buildChanges}
    >
      {(hostel) => (
        <>
          <ContentImageField
            name="coverImageUrl"
            label={t("hostelProfile.cover")}
            defaultImage={images.defaultHostelCover}
          />
          <TextField
            name="name"
            label={t("hostelProfile.name")}
            isRequired
            maxLength={80}
            autoCapitalize="words"
            nextFieldName="checkInTime"
          />
          <FieldRow>
            <TimeField
              name="checkInTime"
              label={t("hostelProfile.checkInTime")}
              isRequired
              nextFieldName="checkOutTime"
            />
            <TimeField
              name="checkOutTime"
              label={t("hostelProfile.checkOutTime")}
              isRequired
              nextFieldName="phone"
            />
          </FieldRow>

          <SectionHeader title={t("hostelProfile.contactHeading")} />
          <TextField
            name="phone"
            label={t("hostelProfile.phone")}
            hint={t("common.optional")}
            maxLength={40}
            inputMode="tel"
            nextFieldName="contactEmail"
          />
          <TextField
            name="contactEmail"
            label={t("hostelProfile.contactEmail")}
            hint={t("common.optional")}
            maxLength={254}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            validate={validateEmailAddress}
            nextFieldName="address"
          />
          <TextField
            name="address"
            label={t("hostelProfile.address")}
            hint={t("common.optional")}
            maxLength={200}
            autoCapitalize="words"
          />
          <PositionField
            name="position"
            label={t("hostelProfile.position")}
            isRequired
          />

          <SectionHeader title={t("hostelProfile.regionHeading")} />
          <RegionFields hostel={hostel} />
        </>
      )}
    </HostelFormScreen>
  );
};

export default HostelProfileEditorScreen;
