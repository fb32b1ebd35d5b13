import { useMemo, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { FlashList } from "@shopify/flash-list";
import { spacing } from "@assets/scales";
import AppText from "../../AppText";
import Column from "../../Column";
import Divider from "../../Divider";
import ListRow from "../../ListRow";
import RadioIndicator from "../../RadioIndicator";
import SearchBox from "../../SearchBox";
import NoMatches from "./NoMatches";
import { groupOptions, searchOptions, sortOptions } from "./searchOptions";

// FlashList otherwise keeps the first visible row in position, which hides better matches above it.
const KEEP_SCROLL_OFFSET = { disabled: true };

/** The content of SearchSelectField's sheet. A row is an option or a `{ heading }`. */
const SearchableOptionList = ({
  values,
  describeValue,
  suggestedValues,
  searchLabel,
  selectedValue,
  onSelect,
}) => {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [searchText, setSearchText] = useState("");
  const options = useMemo(
    () =>
      sortOptions(values.map((value) => ({ value, ...describeValue(value) }))),
    [describeValue, values],
  );
  const rows = searchText.trim()
    ? searchOptions(options, searchText)
    : groupOptions(options, {
        suggestedValues,
        suggestedHeading: t("select.suggested"),
      });

  function changeSearchText(text) {
    setSearchText(text);
    listRef.current.scrollToTop({ animated: false });
  }

  function renderRow({ item: { heading, value, label, detail } }) {
    if (heading) {
      return (
        <AppText
          variant="small"
          weight="bold"
          color="info"
          role="heading"
          aria-level={3}
          style={styles.heading}
        >
          {heading}
        </AppText>
      );
    }
    return (
      <>
        <ListRow
          role="radio"
          aria-checked={value === selectedValue}
          title={label}
          value={detail}
          trailing={<RadioIndicator isSelected={value === selectedValue} />}
          onPress={() => onSelect(value)}
        />
        <Divider />
      </>
    );
  }

  return (
    <Column isFlexible>
      <View style={styles.search}>
        <SearchBox
          label={searchLabel}
          value={searchText}
          onChangeText={changeSearchText}
        />
      </View>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        getItemType={(row) => (row.heading ? "heading" : "option")}
        ListEmptyComponent={NoMatches}
        contentContainerStyle={styles.content}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  heading: { paddingTop: spacing.lg },
});

export default SearchableOptionList;
