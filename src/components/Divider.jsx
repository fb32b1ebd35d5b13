import { View } from "react-native";
import { createThemedStyles } from "@hooks/useTheme";
import AppText from "./AppText";
import Row from "./Row";

const Divider = ({ label }) => {
  const styles = useStyles();
  if (!label) {
    return <View style={styles.line} />;
  }

  return (
    <Row>
      <View style={[styles.line, styles.flexible]} />
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      <View style={[styles.line, styles.flexible]} />
    </Row>
  );
};

const useStyles = createThemedStyles((colors) => ({
  line: { height: 1, backgroundColor: colors.border },
  flexible: { flex: 1 },
}));

export default Divider;
