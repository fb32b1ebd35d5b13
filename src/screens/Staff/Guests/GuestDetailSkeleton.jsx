import Column from "@components/Column";
import Row from "@components/Row";
import RowListSkeleton from "@components/states/RowListSkeleton";
import Skeleton from "@components/states/Skeleton";

const GuestDetailSkeleton = () => (
  <Column gap="lg">
    <RowListSkeleton rowCount={1} />
    <Row gap="sm">
      {Array.from({ length: 3 }, (item, index) => (
        <Column key={index} isFlexible>
          <Skeleton height={68} />
        </Column>
      ))}
    </Row>
    <Skeleton width="30%" height={22} />
    <RowListSkeleton rowCount={4} />
  </Column>
);

export default GuestDetailSkeleton;
