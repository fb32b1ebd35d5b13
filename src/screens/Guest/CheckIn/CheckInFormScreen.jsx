import { useTranslation } from "react-i18next";
import pick from "lodash/pick";
import Lock from "lucide-react-native/icons/lock";
import { useSubmitCheckInMutation } from "@api";
import CheckboxField from "@components/form/CheckboxField";
import ChoiceField from "@components/form/ChoiceField";
import FieldRow from "@components/form/FieldRow";
import FormScreen from "@components/form/FormScreen";
import SearchSelectField from "@components/form/SearchSelectField";
import TextField from "@components/form/TextField";
import TimeField from "@components/form/TimeField";
import IconText from "@components/IconText";
import Notice from "@components/Notice";
import TextButton from "@components/TextButton";
import { useApiForm } from "@hooks/useApiForm";
import { useDevice } from "@hooks/useDevice";
import { useSheet } from "@hooks/useSheet";
import { COUNTRY_CODES, describeCountry } from "@utils/countries";
import { formatTypedDate, parseTypedDate } from "@utils/dates";
import { joinDetails } from "@utils/text";
import { getCheckInDraftKey } from "./checkInStage";
import {
  validateBirthDate,
  validateDocNumber,
  validateTermsAccepted,
} from "./checkInValidation";
import TermsSheet from "./TermsSheet";

const DATE_MASK = [..."00 / 00 / 0000"].map((character) =>
  character === "0" ? /\d/ : character,
);
const DOC_TYPES = ["passport", "id_card"];

const EMPTY_VALUES = {
  fullName: "",
  birthDate: "",
  nationality: null,
  docType: "passport",
  docNumber: "",
  arrivalTime: "",
  termsAccepted: false,
};

const convertToFormValues = (checkIn) => ({
  ...pick(checkIn, Object.keys(EMPTY_VALUES)),
  birthDate: formatTypedDate(checkIn.birthDate),
});

const CheckInFormScreen = ({ stay, rejectedCheckIn }) => {
  const { t } = useTranslation();
  const { locale } = useDevice();
  const [submitCheckIn] = useSubmitCheckInMutation();
  const termsSheet = useSheet();
  const docTypeOptions = DOC_TYPES.map((value) => ({
    value,
    label: t(`docTypes.${value}`),
  }));

  const form = useApiForm({
    draftKey: getCheckInDraftKey(stay),
    isDraftSecure: true,
    defaultValues: rejectedCheckIn
      ? convertToFormValues(rejectedCheckIn)
      : EMPTY_VALUES,
    onSubmit: (values, { clientId }) =>
      submitCheckIn({
        body: {
          ...values,
          id: clientId,
          stayId: stay.id,
          birthDate: parseTypedDate(values.birthDate),
        },
      }).unwrap(),
  });
  const privacyText = joinDetails([
    t("checkIn.privacy", { hostelName: stay.hostel.name }),
    form.formState.isDirty && t("common.draftSaved"),
  ]);

  return (
    <FormScreen
      form={form}
      title={t("checkIn.title")}
      submitTitle={t("checkIn.submit")}
    >
      {rejectedCheckIn && (
        <Notice
          tone="error"
          title={t("checkIn.rejectedTitle")}
          message={rejectedCheckIn.rejectReason}
        />
      )}
      <IconText icon={Lock} text={privacyText} />
      <TextField
        name="fullName"
        label={t("checkIn.fullName")}
        hint={t("checkIn.fullNameHint")}
        isRequired
        maxLength={120}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        nextFieldName="birthDate"
      />
      <TextField
        name="birthDate"
        label={t("checkIn.birthDate")}
        hint={t("formats.typedDateHint")}
        isRequired
        validate={(text) => validateBirthDate(text, stay.booking.arrival)}
        mask={DATE_MASK}
        inputMode="numeric"
      />
      <SearchSelectField
        name="nationality"
        label={t("checkIn.nationality")}
        searchLabel={t("select.searchCountries")}
        values={COUNTRY_CODES}
        describeValue={describeCountry}
        suggestedValues={[locale.getCountryCode()]}
        isRequired
      />
      <ChoiceField
        name="docType"
        label={t("checkIn.docType")}
        options={docTypeOptions}
        isSegmented
      />
      <FieldRow>
        <TextField
          name="docNumber"
          label={t("checkIn.docNumber")}
          isRequired
          validate={validateDocNumber}
          maxLength={40}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          nextFieldName="arrivalTime"
        />
        <TimeField
          name="arrivalTime"
          label={t("checkIn.arrivalTime")}
          isRequired
        />
      </FieldRow>
      <CheckboxField
        name="termsAccepted"
        label={t("checkIn.acceptTerms")}
        validate={validateTermsAccepted}
        trailing={
          <TextButton
            title={t("checkIn.readTerms")}
            onPress={termsSheet.open}
          />
        }
      />
      <TermsSheet sheet={termsSheet} hostelId={stay.hostelId} />
    </FormScreen>
  );
};

export default CheckInFormScreen;
