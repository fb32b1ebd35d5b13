import { useAsyncAction } from "./useAsyncAction";
import { useTheme } from "./useTheme";

/** Returns RefreshControl props. The spinner shows for a pull only, not for a background refetch. */
export function useRefreshControlProps(onRefresh) {
  const { colors } = useTheme();
  const { runAction, isPending } = useAsyncAction(() => onRefresh());

  return {
    refreshing: isPending,
    onRefresh: runAction,
    tintColor: colors.textSecondary,
    colors: [colors.text],
    progressBackgroundColor: colors.card,
  };
}
