import { StyleSheet } from "react-native";
import AppText from "@components/AppText";
import CountBadge from "@components/CountBadge";
import Row from "@components/Row";
import { useIsLargeText } from "@hooks/useIsLargeText";

/** The first line of a request or chat row. `children` is its time, which large text moves below the title. */
const InboxRowHeader = ({ title, unreadCount, children }) => {
  const isLargeText = useIsLargeText();

  return (
    <Row gap="sm" style={styles.row}>
      <AppText
        weight={unreadCount > 0 ? "bold" : "medium"}
        numberOfLines={isLargeText ? 2 : 1}
        style={isLargeText ? styles.fullWidth : styles.flexible}
      >
        {title}
      </AppText>
      {children}
      <CountBadge count={unreadCount} />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", rowGap: 0 },
  flexible: { flex: 1 },
  fullWidth: { width: "100%" },
});

export default InboxRowHeader;
