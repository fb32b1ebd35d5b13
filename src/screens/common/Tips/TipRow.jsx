import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { radii, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Badge from "@components/Badge";
import Column from "@components/Column";
import Row from "@components/Row";
import Skeleton from "@components/states/Skeleton";
import Touchable from "@components/Touchable";
import { useIsLargeText } from "@hooks/useIsLargeText";
import TipImage from "./TipImage";

const IMAGE_SIZE = 96;

export const TipListSkeleton = () => (
  <Column gap="md">
    {Array.from({ length: 5 }, (item, index) => (
      <Row key={index}>
        <Skeleton width={IMAGE_SIZE} height={IMAGE_SIZE} />
        <Column gap="md" isFlexible>
          <Skeleton width="60%" />
          <Skeleton width="90%" height={12} />
          <Skeleton width="45%" height={20} />
        </Column>
      </Row>
    ))}
  </Column>
);

/** `detail` is an element after the category, such as the distance. */
const TipRow = ({ tip, detail, onPress }) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      onPress={onPress}
      style={isLargeText ? styles.column : styles.row}
    >
      <TipImage
        tip={tip}
        style={isLargeText ? styles.wideImage : styles.image}
      />
      <Column gap="xs" isFlexible>
        <AppText variant="heading" numberOfLines={2}>
          {tip.title}
        </AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {tip.body.split("\n")[0]}
        </AppText>
        <View style={styles.details}>
          <Badge label={t(`tip.categories.${tip.category}`)} tone="info" />
          {detail}
        </View>
      </Column>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  image: {
    width: IMAGE_SIZE,
    minHeight: IMAGE_SIZE,
    alignSelf: "stretch",
    borderRadius: radii.card,
  },
  column: { gap: spacing.sm, paddingBottom: spacing.md },
  wideImage: { aspectRatio: 2.5, borderRadius: radii.card },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});

export default TipRow;
