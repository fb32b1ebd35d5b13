import AppText from "./AppText";
import Avatar from "./Avatar";
import Column from "./Column";
import Row from "./Row";

const PersonHeader = ({ name, subtitle, trailing }) => (
  <Row>
    <Avatar name={name} size={60} />
    <Column isFlexible>
      <AppText variant="title" numberOfLines={3}>
        {name}
      </AppText>
      <AppText variant="small" color="textSecondary" numberOfLines={2}>
        {subtitle}
      </AppText>
    </Column>
    {trailing}
  </Row>
);

export default PersonHeader;
