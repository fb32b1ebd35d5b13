import AppText from "./AppText";
import Column from "./Column";

const PageIntro = ({
  title,
  message,
  align,
  messageColor = "textSecondary",
}) => (
  <Column gap="sm">
    <AppText variant="display" role="heading" align={align}>
      {title}
    </AppText>
    <AppText color={messageColor} align={align}>
      {message}
    </AppText>
  </Column>
);

export default PageIntro;
