import { useTranslation } from "react-i18next";
import { useCreateActivityMutation } from "@api";
import DateField from "@components/form/DateField";
import FieldRow from "@components/form/FieldRow";
import FormScreen from "@components/form/FormScreen";
import StepperField from "@components/form/StepperField";
import TextField from "@components/form/TextField";
import TimeField from "@components/form/TimeField";
import Notice from "@components/Notice";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import { useSheet } from "@hooks/useSheet";
import {
  addDays,
  formatRelativeDate,
  getInstant,
  getLocalDate,
} from "@utils/dates";
import routeNames from "@utils/routeNames";
import CommunityRulesSheet from "./CommunityRulesSheet";
import { useMustAcceptRules } from "./useCommunityAccess";

const MAX_TITLE_LENGTH = 80;
const MAX_DAYS_AHEAD = 364;
const DEFAULT_CAP = 6;

const NewActivityScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { id: hostelId, timezone } = useCurrentHostel();
  const [createActivity] = useCreateActivityMutation();
  const mustAcceptRules = useMustAcceptRules();
  const rulesSheet = useSheet();
  const today = getLocalDate(timezone);
  const { title = "", date: initialDate = today } = route.params ?? {};

  const form = useApiForm({
    // A prefilled form has its own draft, so that an older draft does not replace its values.
    draftKey: `newActivity:${hostelId}:${title}`,
    defaultValues: {
      title: title.slice(0, MAX_TITLE_LENGTH),
      date: initialDate,
      time: "",
      meetingPoint: "",
      cap: DEFAULT_CAP,
    },
    async onSubmit({ date, time, ...fields }, { clientId }) {
      const startsAt = getInstant({ date, time, timezone });
      const activity = await createActivity({
        body: { ...fields, id: clientId, hostelId, startsAt },
      }).unwrap();
      navigation.replace(routeNames.activityDetail, {
        activityId: activity.id,
      });
    },
  });
  const submit = mustAcceptRules
    ? form.handleSubmit(rulesSheet.open)
    : form.submit;

  const validateStartTime = (time, { date }) =>
    Date.parse(getInstant({ date, time, timezone })) > Date.now() ||
    t("errors.ACTIVITY_START_IN_PAST");

  return (
    <FormScreen
      form={{ ...form, submit }}
      title={t("newActivity.title")}
      submitTitle={t("newActivity.submit")}
    >
      <TextField
        name="title"
        label={t("newActivity.name")}
        placeholder={t("newActivity.namePlaceholder")}
        isRequired
        maxLength={MAX_TITLE_LENGTH}
        nextFieldName="time"
      />
      <FieldRow>
        <DateField
          name="date"
          label={t("newActivity.date")}
          minDate={today}
          maxDate={addDays(today, MAX_DAYS_AHEAD)}
          formatValue={(date) => formatRelativeDate(date, timezone)}
        />
        <TimeField
          name="time"
          label={t("newActivity.time")}
          isRequired
          validate={validateStartTime}
          nextFieldName="meetingPoint"
        />
      </FieldRow>
      <TextField
        name="meetingPoint"
        label={t("activity.meetingPoint")}
        placeholder={t("newActivity.meetingPointPlaceholder")}
        isRequired
        maxLength={120}
      />
      <StepperField
        name="cap"
        label={t("newActivity.cap")}
        description={t("newActivity.capDescription")}
        min={2}
        max={50}
      />
      <Notice message={t("newActivity.visibility")} />
      {rulesSheet.isOpen && (
        <CommunityRulesSheet sheet={rulesSheet} onAccepted={form.submit} />
      )}
    </FormScreen>
  );
};

export default NewActivityScreen;
