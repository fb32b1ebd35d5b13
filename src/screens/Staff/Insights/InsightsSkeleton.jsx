import { StyleSheet } from "react-native";
import { spacing } from "@assets/scales";
import Card from "@components/Card";
import Column from "@components/Column";
import Row from "@components/Row";
import Skeleton from "@components/states/Skeleton";

const TILE_ROW_COUNT = 3;

const TileSkeleton = () => (
  <Card style={styles.tile}>
    <Skeleton width="70%" height={12} />
    <Skeleton width="45%" height={20} />
    <Skeleton width="55%" height={12} />
  </Card>
);

const InsightsSkeleton = () => (
  <Column gap="md">
    <Card>
      <Skeleton width="40%" height={12} />
      <Skeleton width="25%" height={28} />
      <Skeleton height={124} />
    </Card>
    <Column gap="sm">
      {Array.from({ length: TILE_ROW_COUNT }, (item, index) => (
        <Row key={index} gap="sm">
          <TileSkeleton />
          <TileSkeleton />
        </Row>
      ))}
    </Column>
  </Column>
);

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.sm, padding: spacing.md },
});

export default InsightsSkeleton;
