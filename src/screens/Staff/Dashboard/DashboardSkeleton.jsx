import Column from "@components/Column";
import Row from "@components/Row";
import RowListSkeleton from "@components/states/RowListSkeleton";
import Skeleton from "@components/states/Skeleton";

const TileColumnSkeleton = () => (
  <Column gap="sm" isFlexible>
    <Skeleton height={70} />
    <Skeleton height={70} />
  </Column>
);

const DashboardSkeleton = () => (
  <Column gap="lg">
    <Row gap="sm">
      <TileColumnSkeleton />
      <TileColumnSkeleton />
    </Row>
    <Skeleton width="40%" height={22} />
    <RowListSkeleton rowCount={4} />
  </Column>
);

export default DashboardSkeleton;
