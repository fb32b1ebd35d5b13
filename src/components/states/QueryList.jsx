import { useRef } from "react";
import { Keyboard, RefreshControl, StyleSheet, View } from "react-native";
import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { spacing } from "@assets/scales";
import { useRefreshControlProps } from "@hooks/useRefreshControlProps";
import Divider from "../Divider";
import ScreenScrollView from "../screen/ScreenScrollView";
import QueryContent, { getVisibleData } from "./QueryContent";
import RowListSkeleton from "./RowListSkeleton";

const Gap = () => <View style={styles.gap} />;

const SEPARATORS = { divider: Divider, gap: Gap };

// FlashList otherwise keeps the first visible row in position, which hides a new first row.
const KEEP_SCROLL_OFFSET = { disabled: true };

/**
 * A screen-filling list with its loading, error and empty states, pull to refresh and paging.
 * @param {object} props.query From usePagedQuery, or any query whose data has `items`.
 * @param {object[]} [props.items] Replaces the query's items, for a filtered or sorted view.
 * @param {"divider" | "gap"} [props.separator]
 */
const QueryList = ({
  query,
  items,
  skeleton = <RowListSkeleton />,
  emptyState,
  header,
  separator = "divider",
  ...listProps
}) => {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const refreshControlProps = useRefreshControlProps(query.refetch);
  const data = getVisibleData(query);
  const visibleItems = data ? (items ?? data.items) : [];

  if (visibleItems.length === 0) {
    return (
      <ScreenScrollView onRefresh={query.refetch}>
        {header}
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      </ScreenScrollView>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={visibleItems}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={SEPARATORS[separator]}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListFooterComponent={
        query.isFetchingNextPage ? <RowListSkeleton rowCount={1} /> : null
      }
      contentContainerStyle={styles.content}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      onEndReached={loadNextPage}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  header: { paddingBottom: spacing.md },
  gap: { height: spacing.md },
});

export default QueryList;
