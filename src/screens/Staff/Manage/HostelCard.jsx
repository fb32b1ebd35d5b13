import { StyleSheet, View } from "react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import images from "@assets/images";
import { spacing } from "@assets/scales";
import Card from "@components/Card";
import ContentImage from "@components/ContentImage";
import Icon from "@components/Icon";
import ListRow from "@components/ListRow";

const HostelCard = ({ coverImageUrl, title, subtitle, onPress }) => (
  <Card onPress={onPress} style={styles.card}>
    <ContentImage
      imageUrl={coverImageUrl}
      defaultImage={images.defaultHostelCover}
      style={styles.cover}
    />
    <View style={styles.row}>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          onPress && (
            <Icon icon={ChevronRight} size={18} color="textSecondary" />
          )
        }
      />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  cover: { aspectRatio: 2.6 },
  row: { paddingHorizontal: spacing.lg },
});

export default HostelCard;
