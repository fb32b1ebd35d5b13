import { ActivityIndicator, StyleSheet } from "react-native";
import ListRow from "@components/ListRow";
import { useAsyncAction } from "@hooks/useAsyncAction";
import { useIsOffline } from "@hooks/useIsOffline";
import { useTheme } from "@hooks/useTheme";

/** @param {{ action: import("./ActionMenuSheet").MenuAction }} props */
const ActionMenuItem = ({
  action: { title, icon, isDestructive, isAvailableOffline, confirmation },
  onPress,
}) => {
  const { colors } = useTheme();
  const { runAction, isPending } = useAsyncAction(onPress);
  const isDisabled = useIsOffline() && !isAvailableOffline;

  return (
    <ListRow
      title={title}
      icon={icon}
      color={isDestructive || confirmation ? "error" : "text"}
      trailing={
        isPending && (
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
        )
      }
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={runAction}
      style={isDisabled && styles.disabled}
    />
  );
};

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });

export default ActionMenuItem;
