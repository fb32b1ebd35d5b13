import { useIsLargeText } from "@hooks/useIsLargeText";
import Column from "./Column";
import Row from "./Row";

/** Text in `children` with `action` beside it, or below it when `isStacked` or when the phone's text is large. */
const ActionRow = ({ action, isStacked = false, style, children }) => {
  if (useIsLargeText() || isStacked) {
    return (
      <Column gap="sm" style={style}>
        <Column>{children}</Column>
        {Boolean(action) && <Column align="flex-start">{action}</Column>}
      </Column>
    );
  }

  return (
    <Row style={style}>
      <Column isFlexible>{children}</Column>
      {action}
    </Row>
  );
};

export default ActionRow;
