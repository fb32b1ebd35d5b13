import Column from "@components/Column";
import Skeleton from "@components/states/Skeleton";

const CardListSkeleton = ({ cardHeight }) => (
  <Column gap="md">
    <Skeleton height={cardHeight} />
    <Skeleton height={cardHeight} />
    <Skeleton height={cardHeight} />
  </Column>
);

export default CardListSkeleton;
