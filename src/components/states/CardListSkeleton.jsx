import Card from "../Card";
import Column from "../Column";
import RowListSkeleton from "./RowListSkeleton";

/** `children` is the skeleton of one card's content. */
const CardListSkeleton = ({ children = <RowListSkeleton rowCount={1} /> }) => (
  <Column gap="md">
    <Card>{children}</Card>
    <Card>{children}</Card>
    <Card>{children}</Card>
  </Column>
);

export default CardListSkeleton;
