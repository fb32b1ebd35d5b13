import ActionRow from "./ActionRow";
import AppText from "./AppText";
import Avatar from "./Avatar";
import Column from "./Column";
import Row from "./Row";

const PersonHeader = ({ name, subtitle, subtitleLineCount = 2, trailing }) => (
  <Row>
    <Avatar name={name} size={60} />
    <Column isFlexible>
      <ActionRow action={trailing}>
        <AppText variant="title" numberOfLines={3}>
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
