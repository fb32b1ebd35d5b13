import { StyleSheet } from "react-native";
import { spacing } from "@assets/scales";
import Card from "@components/Card";
import IconText from "@components/IconText";

/** One line above a chat that says what it is about. */
const ChatContextBar = ({ icon, text }) => (
  <Card tone="info" style={styles.bar}>
    <IconText icon={icon} text={text} color="info" justify="center" />
  </Card>
);

const styles = StyleSheet.create({
  bar: { marginHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

export default ChatContextBar;
