import Card from "@components/Card";
import Column from "@components/Column";
import Row from "@components/Row";
import Skeleton from "@components/states/Skeleton";

/** The shape of cards that each have a heading row above a few lines of text. */
const TextCardListSkeleton = ({ cardCount = 4 }) => (
  <Column gap="md">
    {Array.from({ length: cardCount }, (item, index) => (
      <Card key={index}>
        <Row justify="space-between">
          <Skeleton width="45%" height={20} />
          <Skeleton width="20%" height={12} />
        </Row>
        <Skeleton height={14} />
        <Skeleton width="80%" height={14} />
        <Skeleton width="35%" height={12} />
      </Card>
    ))}
  </Column>
);

export default TextCardListSkeleton;
