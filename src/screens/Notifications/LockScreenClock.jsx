import { StyleSheet } from "react-native";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Column from "@components/Column";
import { useCurrentTime } from "@hooks/useCurrentTime";
import { formatLocalTime, formatStayDate, getLocalDate } from "@utils/dates";

const LockScreenClock = ({ timezone }) => {
  const nowMs = useCurrentTime();

  return (
    <Column aria-hidden align="center" style={styles.clock}>
      <AppText weight="medium" color="white">
        {formatStayDate(getLocalDate(timezone, nowMs))}
      </AppText>
      <AppText variant="display" color="white" style={styles.time}>
        {formatLocalTime(nowMs, timezone)}
      </AppText>
    </Column>
  );
};

const styles = StyleSheet.create({
  clock: { paddingBottom: spacing.xs },
  time: { fontSize: 52, lineHeight: 60 },
});

export default LockScreenClock;
