import { radii, sizes } from "@assets/scales";
import Column from "../Column";
import Row from "../Row";
import Skeleton from "./Skeleton";

const RowListSkeleton = ({ rowCount = 6 }) => (
  <Column gap="xl">
    {Array.from({ length: rowCount }, (item, index) => (
      <Row key={index}>
        <Skeleton
          width={sizes.touchTarget}
          height={sizes.touchTarget}
          radius={radii.pill}
        />
        <Column gap="sm" isFlexible>
          <Skeleton width="55%" />
          <Skeleton width="80%" height={12} />
        </Column>
      </Row>
    ))}
  </Column>
);

export default RowListSkeleton;
