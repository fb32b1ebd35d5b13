import { radii, sizes } from "@assets/scales";
import Column from "../Column";
import Row from "../Row";
import Skeleton from "./Skeleton";

/** Each row starts with an avatar, or with a square picture of `thumbnailSize`. */
const RowListSkeleton = ({ rowCount = 6, thumbnailSize }) => (
  <Column gap="xl">
    {Array.from({ length: rowCount }, (item, index) => (
      <Row key={index}>
        <Skeleton
          width={thumbnailSize ?? sizes.touchTarget}
          height={thumbnailSize ?? sizes.touchTarget}
          radius={thumbnailSize ? radii.input : radii.pill}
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
