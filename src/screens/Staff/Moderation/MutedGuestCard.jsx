import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import BedDouble from "lucide-react-native/icons/bed-double";
import Clock from "lucide-react-native/icons/clock";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useUnmuteUserMutation } from "@api";
import { spacing } from "@assets/scales";
import Column from "@components/Column";
import IconText from "@components/IconText";
import RowGroup from "@components/RowGroup";
import { useCurrentHostel } from "@hooks/useAccount";
import RestrictedUserRow from "@screens/Community/RestrictedUserRow";
import { formatLocalDateTime } from "@utils/dates";
import { getFirstName } from "@utils/text";

/** @param {{ guest: import("@api/generated/schema").MutedUser }} props */
const MutedGuestCard = ({ guest }) => {
  const { t } = useTranslation();
  const { id: hostelId, timezone } = useCurrentHostel();
  const [unmuteUser] = useUnmuteUserMutation();
  const { id: userId, room, mutedByName, mutedAt } = guest;
  const mutedByText = mutedByName
    ? t("mutedGuestList.mutedBy", { name: getFirstName(mutedByName) })
    : t("reportList.authorMuted");

  return (
    <RowGroup>
      <RestrictedUserRow
        user={guest}
        detail={Boolean(room) && <IconText icon={BedDouble} text={room} />}
        actionTitle={t("mutedGuestList.unmute")}
        onPress={() => unmuteUser({ id: hostelId, userId }).unwrap()}
      />
      <Column gap="xs" style={styles.muteDetails}>
        <IconText icon={VolumeX} text={mutedByText} />
        <IconText icon={Clock} text={formatLocalDateTime(mutedAt, timezone)} />
      </Column>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  muteDetails: { paddingVertical: spacing.md },
});

export default MutedGuestCard;
