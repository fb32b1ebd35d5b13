import Row from "@components/Row";
import Skeleton from "@components/states/Skeleton";

/** The shape of a card's heading row above a few lines of text. */
const CardTextSkeleton = () => (
  <>
    <Row justify="space-between">
      <Skeleton width="45%" height={20} />
      <Skeleton width="20%" height={12} />
    </Row>
    <Skeleton height={14} />
    <Skeleton width="80%" height={14} />
    <Skeleton width="35%" height={12} />
  </>
);

export default CardTextSkeleton;
