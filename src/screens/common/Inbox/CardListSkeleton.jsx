import Card from "@components/Card";
import Column from "@components/Column";
import RowListSkeleton from "@components/states/RowListSkeleton";

/** `children` is the skeleton of one card's content. */
const CardListSkeleton = ({ children = <RowListSkeleton rowCount={1} /> }) => (
  <Column gap="md">
    <Card>{children}</Card>
    <Card>{children}</Card>
    <Card>{children}</Card>
  </Column>
);

export default CardListSkeleton;
