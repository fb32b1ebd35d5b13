import { StyleSheet } from "react-native";
import { spacing } from "@assets/scales";
import Card from "@components/Card";
import IconText from "@components/IconText";

/** Says what a chat is about. It does not scroll, so its height is limited. */
const ChatContextBar = ({ icon, text }) => (
  <Card tone="info" style={styles.bar}>
    <IconText
      icon={icon}
      text={text}
      color="info"
      justify="center"
      numberOfLines={2}
      maxFontSizeMultiplier={1.4}
    />
  </Card>
);

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    paddingVertical: spacing.sm,
  },
});

export default ChatContextBar;
