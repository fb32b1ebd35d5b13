import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import LogOut from "lucide-react-native/icons/log-out";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useRemoveTeamMemberMutation } from "@api";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Icon from "@components/Icon";
import IconButton from "@components/IconButton";
import Row from "@components/Row";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import Touchable from "@components/Touchable";
import { useCurrentHostel, useMe } from "@hooks/useAccount";
import { useSheet } from "@hooks/useSheet";
import RoleSheet from "./RoleSheet";

/** @param {{ member: import("@api/generated/schema").TeamMember }} props */
const TeamMemberRow = ({ member }) => {
  const { t } = useTranslation();
  const hostel = useCurrentHostel();
  const isCurrentUser = useMe().user.id === member.userId;
  const [removeTeamMember] = useRemoveTeamMemberMutation();
  const roleSheet = useSheet();
  const removalSheet = useSheet();
  // The display name is empty until the member has chosen one.
  const name = member.displayName || member.email;
  const removalKey = isCurrentUser ? "team.leave" : "team.remove";

  return (
    <Row style={styles.row}>
      <Avatar name={name} />
      <Touchable onPress={roleSheet.open} style={styles.details}>
        <AppText weight="medium" numberOfLines={2}>
          {isCurrentUser ? t("team.currentUser", { name }) : name}
        </AppText>
        <AppText
          variant="small"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {member.email}
        </AppText>
        <Row gap="xs">
          <AppText variant="small" weight="medium" color="info">
            {t(`roles.${member.role}`)}
          </AppText>
          <Icon icon={ChevronDown} size={14} color="info" />
        </Row>
      </Touchable>
      <IconButton
        icon={isCurrentUser ? LogOut : UserMinus}
        label={t(`${removalKey}.label`, { name })}
        onPress={removalSheet.open}
      />

      {roleSheet.isOpen && (
        <RoleSheet sheet={roleSheet} title={name} member={member} />
      )}
      <ConfirmSheet
        sheet={removalSheet}
        title={t(`${removalKey}.title`, { name })}
        message={t(`${removalKey}.message`)}
        confirmTitle={t(`${removalKey}.confirm`)}
        onConfirm={() =>
          removeTeamMember({ id: hostel.id, userId: member.userId }).unwrap()
        }
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  details: { flex: 1 },
});

export default TeamMemberRow;
