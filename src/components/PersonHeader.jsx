import { useIsLargeText } from "@hooks/useIsLargeText";
import AppText from "./AppText";
import Avatar from "./Avatar";
import Column from "./Column";
import Row from "./Row";

const MAX_TITLE_LENGTH = 24;

/** `trailing` moves below the subtitle when the name is long or the text is large. */
const PersonHeader = ({ name, subtitle, subtitleLineCount = 2, trailing }) => {
  const isLongName = name.length > MAX_TITLE_LENGTH;
  const isStacked = useIsLargeText() || isLongName;

  return (
    <Row>
      <Avatar name={name} size={60} />
      <Column gap="xs" isFlexible>
        <Column>
          <AppText variant={isLongName ? "heading" : "title"}>{name}</AppText>
          <AppText
            variant="small"
            color="textSecondary"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </AppText>
        </Column>
        {isStacked && Boolean(trailing) && <Row>{trailing}</Row>}
      </Column>
      {!isStacked && trailing}
    </Row>
  );
};

export default PersonHeader;
