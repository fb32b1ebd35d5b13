import { useTranslation } from "react-i18next";
import { useCreateActivityMutation } from "@api";
import FormScreen from "@components/form/FormScreen";
import StepperField from "@components/form/StepperField";
import TextField from "@components/form/TextField";
import Notice from "@components/Notice";
import Screen from "@components/screen/Screen";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import { useSheet } from "@hooks/useSheet";
import FutureDateTimeFields from "@screens/common/FutureDateTimeFields";
import { getInstant, getLocalDate } from "@utils/dates";
import routeNames from "@utils/routeNames";
import CommunityRulesSheet from "./CommunityRulesSheet";
import MutedState from "./MutedState";
import TitleSuggestions from "./TitleSuggestions";
import { useIsMuted, useMustAcceptRules } from "./useCommunityAccess";

const MAX_TITLE_LENGTH = 80;
const DEFAULT_CAP = 6;

const NewActivityScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { id: hostelId, timezone } = useCurrentHostel();
  const [createActivity] = useCreateActivityMutation();
  const mustAcceptRules = useMustAcceptRules();
  const isMuted = useIsMuted();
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

  if (isMuted) {
    return (
      <Screen title={t("newActivity.title")}>
        <MutedState />
      </Screen>
    );
  }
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
        isWrapping
        maxLength={MAX_TITLE_LENGTH}
        nextFieldName="time"
      />
      <TitleSuggestions />
      <FutureDateTimeFields
        dateLabel={t("newActivity.date")}
        timeLabel={t("newActivity.time")}
        pastTimeMessage={t("errors.ACTIVITY_START_IN_PAST")}
        nextFieldName="meetingPoint"
      />
      <TextField
        name="meetingPoint"
        label={t("activity.meetingPoint")}
        placeholder={t("newActivity.meetingPointPlaceholder")}
        isRequired
        isWrapping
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
