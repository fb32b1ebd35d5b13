import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Card from "@components/Card";
import Row from "@components/Row";
import { useCurrentHostel } from "@hooks/useAccount";
import LinkedText from "@screens/Chat/LinkedText";
import { formatLocalDateTime } from "@utils/dates";
import { getFirstName, joinDetails } from "@utils/text";

/** `badge` is an element after the note's author, such as its PMS status. */
const BookingNoteCard = ({ note: { text, authorName, createdAt }, badge }) => {
  const { t } = useTranslation();
  const { timezone } = useCurrentHostel();
  const name = authorName ?? t("roles.staff");

  return (
    <Card>
      <LinkedText text={text} selectable />
      <Row gap="sm" justify="space-between" style={styles.footer}>
        <Row gap="sm" style={styles.shrinking}>
          <Avatar name={name} size={28} />
          <AppText
            variant="small"
            color="textSecondary"
            style={styles.shrinking}
          >
            {joinDetails([
              getFirstName(name),
              formatLocalDateTime(createdAt, timezone),
            ])}
          </AppText>
        </Row>
        {badge}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  footer: { flexWrap: "wrap" },
  shrinking: { flexShrink: 1 },
});

export default BookingNoteCard;
