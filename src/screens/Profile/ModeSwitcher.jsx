import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import Icon from "@components/Icon";
import IconTile from "@components/IconTile";
import Row from "@components/Row";
import { useActiveStay, useMode, useStaffMembership } from "@hooks/useAccount";
import { selectStaffMemberships } from "@redux/accountSelectors";
import {
  guestModeSelected,
  staffHostelSelected,
} from "@redux/slices/sessionSlice";
import { joinDetails } from "@utils/text";

const ModeCard = ({ title, subtitle, onPress }) => (
  <Card tone="accent" onPress={onPress}>
    <Row>
      <IconTile icon={ArrowLeftRight} tone="primary" size={40} isRound />
      <Column isFlexible>
        <AppText weight="medium">{title}</AppText>
        <AppText variant="small">{subtitle}</AppText>
      </Column>
      <Icon icon={ChevronRight} size={18} />
    </Row>
  </Card>
);

/** One card for each mode or hostel that the user can switch to. */
const ModeSwitcher = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isStaffMode = useMode() === "staff";
  const stay = useActiveStay();
  const currentMembership = useStaffMembership();
  const otherMemberships = useSelector(selectStaffMemberships).filter(
    (membership) => !isStaffMode || membership !== currentMembership,
  );

  return (
    <>
      {otherMemberships.map(({ hostel, role }) => (
        <ModeCard
          key={hostel.id}
          title={t(
            isStaffMode ? "profile.switchHostel" : "profile.switchToStaff",
          )}
          subtitle={joinDetails([hostel.name, t(`roles.${role}`)])}
          onPress={() => dispatch(staffHostelSelected(hostel.id))}
        />
      ))}
      {isStaffMode && (
        <ModeCard
          title={t("profile.switchToGuest")}
          subtitle={stay?.hostel.name ?? t("joinStay.title")}
          onPress={() => dispatch(guestModeSelected())}
        />
      )}
    </>
  );
};

export default ModeSwitcher;
