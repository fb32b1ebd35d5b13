import { View } from "react-native";
import { radii } from "@assets/scales";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import Row from "@components/Row";
import SectionHeader from "@components/SectionHeader";
import { createThemedStyles, useTheme } from "@hooks/useTheme";

/** Each of `bars` is `{ key, label, detail?, value, ratio, color }`, with `ratio` from 0 to 1. Renders nothing without bars. */
const BarListCard = ({ title, bars }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  if (bars.length === 0) {
    return null;
  }

  return (
    <Card>
      <SectionHeader title={title} />
      {bars.map(({ key, label, detail, value, ratio, color }) => (
        <Column key={key} gap="xs" accessible>
          <ActionRow
            action={
              <Row gap="sm">
                <AppText variant="caption" color="textSecondary">
                  {detail}
                </AppText>
                <AppText variant="small" weight="bold">
                  {value}
                </AppText>
              </Row>
            }
            style={styles.labels}
          >
            <AppText variant="small">{label}</AppText>
          </ActionRow>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${100 * ratio}%`, backgroundColor: colors[color] },
              ]}
            />
          </View>
        </Column>
      ))}
    </Card>
  );
};

const useStyles = createThemedStyles((colors) => ({
  labels: { rowGap: 0 },
  track: { borderRadius: radii.pill, backgroundColor: colors.surface },
  bar: { height: 8, borderRadius: radii.pill },
}));

export default BarListCard;
