import Column from "@components/Column";
import Skeleton from "@components/states/Skeleton";

const CardListSkeleton = ({ cardCount = 4, cardHeight = 124 }) => (
  <Column gap="md">
    {Array.from({ length: cardCount }, (item, index) => (
      <Skeleton key={index} height={cardHeight} />
    ))}
  </Column>
);

export default CardListSkeleton;
