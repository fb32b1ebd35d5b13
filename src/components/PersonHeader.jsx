import ActionRow from "./ActionRow";
import AppText from "./AppText";
import Avatar from "./Avatar";
import Column from "./Column";
import Row from "./Row";

// A longer name uses smaller type.
const MAX_TITLE_LENGTH = 24;

const PersonHeader = ({ name, subtitle, subtitleLineCount = 2, trailing }) => (
  <Row>
    <Avatar name={name} size={60} />
    <Column isFlexible>
      <ActionRow action={trailing}>
        <AppText variant={name.length > MAX_TITLE_LENGTH ? "heading" : "title"}>
          {name}
        </AppText>
        <AppText
          variant="small"
          color="textSecondary"
          numberOfLines={subtitleLineCount}
        >
          {subtitle}
        </AppText>
      </ActionRow>
    </Column>
  </Row>
);

export default PersonHeader;
