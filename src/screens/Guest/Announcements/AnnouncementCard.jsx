import { StyleSheet } from "react-native";
import { useNavigation } from "@react-navigation/native";
import Megaphone from "lucide-react-native/icons/megaphone";
import Ticket from "lucide-react-native/icons/ticket";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Column from "@components/Column";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import Row from "@components/Row";
import RowGroup from "@components/RowGroup";
import { useCurrentHostel } from "@hooks/useAccount";
import { useIsLargeText } from "@hooks/useIsLargeText";
import { formatLocalDateTime } from "@utils/dates";
import routeNames from "@utils/routeNames";

/** @param {{ announcement: import("@api/generated/schema").Announcement }} props */
const AnnouncementCard = ({ announcement }) => {
  const navigation = useNavigation();
  const { timezone } = useCurrentHostel();
  const isLargeText = useIsLargeText();
  const { title, body, sendAt, offerId, linkTitle } = announcement;

  const openLink = () =>
    offerId
      ? navigation.navigate(routeNames.offerDetail, { offerId })
      : navigation.navigate(routeNames.dealList);

  return (
    <RowGroup>
      <Row style={styles.content}>
        {!isLargeText && <IconTile icon={Megaphone} />}
        <Column gap="xs" isFlexible>
          <AppText weight="bold">{title}</AppText>
          <AppText selectable>{body}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatLocalDateTime(sendAt, timezone)}
          </AppText>
        </Column>
      </Row>
      {Boolean(linkTitle) && (
        <ListRow
          icon={offerId ? Ticket : TicketPercent}
          title={linkTitle}
          color="info"
          onPress={openLink}
        />
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  content: { alignItems: "flex-start", paddingVertical: spacing.lg },
});

export default AnnouncementCard;
