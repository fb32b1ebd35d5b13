import Column from "../Column";
import RowListSkeleton from "./RowListSkeleton";
import Skeleton from "./Skeleton";

/** The shape of a PersonHeader above two cards. */
const DetailSkeleton = () => (
  <Column gap="lg">
    <RowListSkeleton rowCount={1} />
    <Skeleton height={190} />
    <Skeleton height={150} />
  </Column>
);

export default DetailSkeleton;
