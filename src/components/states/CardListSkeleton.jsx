import { createThemedStyles } from "@hooks/useTheme";
import Card from "../Card";
import Column from "../Column";
import RowListSkeleton from "./RowListSkeleton";

/** `children` is the skeleton of one card's content. */
const CardListSkeleton = ({ children = <RowListSkeleton rowCount={1} /> }) => {
  const styles = useStyles();

  return (
    <Column gap="md">
      <Card style={styles.card}>{children}</Card>
      <Card style={styles.card}>{children}</Card>
      <Card style={styles.card}>{children}</Card>
    </Column>
  );
};

// In the dark scheme, a Skeleton is barely visible on the card colour.
const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.background },
}));

export default CardListSkeleton;
