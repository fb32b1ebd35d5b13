import Column from "@components/Column";
import Skeleton from "@components/states/Skeleton";

const OfferListSkeleton = () => (
  <Column gap="xl">
    {Array.from({ length: 3 }, (item, index) => (
      <Column key={index} gap="sm">
        <Skeleton height={186} />
        <Skeleton width="60%" />
        <Skeleton width="25%" height={12} />
      </Column>
    ))}
  </Column>
);

export default OfferListSkeleton;
