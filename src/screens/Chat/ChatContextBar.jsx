import { StyleSheet } from "react-native";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Icon from "@components/Icon";
import Row from "@components/Row";

/** Says what a chat is about. It does not scroll, so its height is limited. */
const ChatContextBar = ({ icon, text }) => (
  <Card tone="info" style={styles.bar}>
    <Row gap="sm" justify="center">
      <Icon icon={icon} size={15} color="info" />
      <AppText
        variant="small"
        color="info"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </AppText>
    </Row>
  </Card>
);

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});

export default ChatContextBar;
