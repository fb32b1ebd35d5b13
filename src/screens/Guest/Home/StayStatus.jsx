import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useNavigation } from "@react-navigation/native";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Button from "@components/Button";
import { secureDraftsSlice } from "@redux/slices/draftsSlice";
import { formatStayDate, getLocalDate } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { getCheckInDraftKey, getCheckInStage } from "../CheckIn/checkInStage";

// A status without an entry has no button.
const BUTTON_VARIANTS = {
  open: "primary",
  draft: "primary",
  rejected: "primary",
  submitted: "accent",
  confirmed: "primary",
  inHouse: "accent",
};
const TITLE_COLORS = {
  rejected: "error",
  cancelled: "error",
  confirmed: "success",
};

function getStatus(stay, hasDraft) {
  if (stay.accessStatus !== "active") {
    return stay.accessStatus;
  }
  if (stay.booking.status === "checked_out") {
    return "checkedOut";
  }
  const stage = getCheckInStage(stay, getLocalDate(stay.hostel.timezone));
  if (stage === "confirmed" && stay.booking.status === "in_house") {
    return "inHouse";
  }
  return stage === "open" && hasDraft ? "draft" : stage;
}

const StayStatus = ({ stay }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useSelector((state) =>
    Boolean(
      secureDraftsSlice.selectors.selectDraft(state, getCheckInDraftKey(stay)),
    ),
  );
  const status = getStatus(stay, hasDraft);
  const room = status === "inHouse" ? stay.booking.room : null;

  const button = status in BUTTON_VARIANTS && (
    <Button
      title={t(`stayStatus.${status}.action`)}
      variant={BUTTON_VARIANTS[status]}
      isSmall
      onPress={() => navigation.navigate(routeNames.checkIn)}
    />
  );

  return (
    <ActionRow action={button}>
      <AppText weight="medium" color={TITLE_COLORS[status]}>
        {t(`stayStatus.${status}.title`, {
          date: formatStayDate(stay.checkInOpensOn),
        })}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {room ?? t(`stayStatus.${status}.message`)}
      </AppText>
    </ActionRow>
  );
};

export default StayStatus;
