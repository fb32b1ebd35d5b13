import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { sizes } from "@assets/scales";
import Icon from "../Icon";

const DragHandle = ({ gesture }) => (
  <GestureDetector gesture={gesture}>
    <View testID="drag-handle" collapsable={false} style={styles.handle}>
      <Icon icon={GripVertical} color="textSecondary" />
    </View>
  </GestureDetector>
);

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
});

export default DragHandle;
