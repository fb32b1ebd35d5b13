import { StyleSheet } from "react-native";
import Column from "@components/Column";
import Skeleton from "@components/states/Skeleton";

const ChatSkeleton = () => (
  <Column gap="lg">
    <Skeleton width="70%" height={60} />
    <Skeleton width="55%" height={40} style={styles.own} />
    <Skeleton width="45%" height={40} />
    <Skeleton width="75%" height={60} />
    <Skeleton width="60%" height={40} style={styles.own} />
  </Column>
);

const styles = StyleSheet.create({ own: { alignSelf: "flex-end" } });

export default ChatSkeleton;
