import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import Mail from "lucide-react-native/icons/mail";
import { useCreateInviteMutation, useRevokeInviteMutation } from "@api";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Card from "@components/Card";
import Column from "@components/Column";
import IconTile from "@components/IconTile";
import Row from "@components/Row";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import { useCurrentHostel } from "@hooks/useAccount";
import { useCurrentTime } from "@hooks/useCurrentTime";
import { useSheet } from "@hooks/useSheet";
import { formatShortDate, getLocalDate } from "@utils/dates";
import { joinDetails } from "@utils/text";
import { showSuccessToast } from "@utils/toasts";

/** @param {{ invite: import("@api/generated/schema").Invite }} props */
const InviteCard = ({ invite: { id, hostelId, email, role, expiresAt } }) => {
  const { t } = useTranslation();
  const { timezone } = useCurrentHostel();
  const [createInvite] = useCreateInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();
  const revokeSheet = useSheet();
  const isExpired = Date.parse(expiresAt) <= useCurrentTime();
  const validity = isExpired
    ? t("team.inviteExpired")
    : t("team.inviteValidUntil", {
        date: formatShortDate(getLocalDate(timezone, expiresAt)),
      });

  async function resendInvite() {
    await createInvite({ body: { hostelId, email, role } }).unwrap();
    showSuccessToast(t("team.inviteSent", { email }));
  }

  return (
    <Card style={styles.card}>
      <Row>
        <IconTile icon={Mail} tone={isExpired ? "warning" : "info"} isRound />
        <Column isFlexible>
          <AppText weight="medium" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {joinDetails([t(`roles.${role}`), validity])}
          </AppText>
        </Column>
      </Row>
      <Row gap="sm" style={styles.buttons}>
        <Button
          title={t("team.resend")}
          variant="secondary"
          isSmall
          requiresConnection
          onPress={resendInvite}
          style={styles.button}
        />
        <Button
          title={t("team.revoke")}
          variant="secondaryDestructive"
          isSmall
          onPress={revokeSheet.open}
          style={styles.button}
        />
      </Row>
      <ConfirmSheet
        sheet={revokeSheet}
        title={t("team.revokeTitle")}
        message={t("team.revokeMessage", { email })}
        confirmTitle={t("team.revoke")}
        onConfirm={() => revokeInvite({ id }).unwrap()}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  buttons: { flexWrap: "wrap" },
  button: { flexGrow: 1 },
});

export default InviteCard;
