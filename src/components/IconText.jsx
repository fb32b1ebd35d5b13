import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";

/** Small secondary text after an icon. */
const IconText = ({
  icon,
  text,
  color = "textSecondary",
  justify,
  ...textProps
}) => (
  <Row gap="sm" justify={justify}>
    <Icon icon={icon} size={15} color={color} />
    <AppText variant="small" color={color} style={styles.text} {...textProps}>
      {text}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});

export default IconText;
