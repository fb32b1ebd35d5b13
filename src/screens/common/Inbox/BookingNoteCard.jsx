import { useTranslation } from "react-i18next";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Card from "@components/Card";
import Column from "@components/Column";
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
      <ActionRow action={badge}>
        <Row gap="sm">
          <Avatar name={name} size={28} />
          <Column isFlexible>
            <AppText variant="small" color="textSecondary">
              {joinDetails([
                getFirstName(name),
                formatLocalDateTime(createdAt, timezone),
              ])}
            </AppText>
          </Column>
        </Row>
      </ActionRow>
    </Card>
  );
};

export default BookingNoteCard;
