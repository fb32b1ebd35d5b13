import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import { api } from "@api";
import { spacing } from "@assets/scales";
import ChipGroup from "@components/ChipGroup";
import IconButton from "@components/IconButton";
import Screen from "@components/screen/Screen";
import SearchBox from "@components/SearchBox";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useStaffMembership } from "@hooks/useAccount";
import { useDebouncedValue } from "@hooks/useDebouncedValue";
import { usePagedQuery } from "@hooks/usePagedQuery";
import routeNames from "@utils/routeNames";
import { ARRIVALS_PAGE_SIZE, sortArrivals } from "./arrivals";
import BookingRow from "./BookingRow";

const FILTERS = [
  "arriving_today",
  "in_house",
  "departing_today",
  "upcoming",
  "all",
];

const BookingListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { hostelId, role } = useStaffMembership();
  const [selectedFilter, setSelectedFilter] = useState("arriving_today");
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  // A search covers every booking.
  const filter = search ? "all" : selectedFilter;
  const isArrivingToday = filter === "arriving_today";
  const bookingsQuery = usePagedQuery(api.endpoints.listBookingsPages, {
    hostelId,
    filter,
    search,
    limit: isArrivingToday ? ARRIVALS_PAGE_SIZE : undefined,
  });
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: t(`bookingList.filters.${value}`),
  }));

  const openManualBooking = () => navigation.navigate(routeNames.manualBooking);

  return (
    <Screen
      title={t("bookingList.title")}
      headerActions={
        <>
          {role === "manager" && (
            <IconButton
              icon={FileUp}
              label={t("bookingImport.title")}
              onPress={() => navigation.navigate(routeNames.bookingImport)}
            />
          )}
          <IconButton
            icon={Plus}
            label={t("manualBooking.title")}
            variant="primary"
            onPress={openManualBooking}
          />
        </>
      }
    >
      <View style={styles.search}>
        <SearchBox
          label={t("bookingList.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {!search && (
        <ChipGroup
          label={t("common.filter")}
          options={filterOptions}
          value={filter}
          onChange={setSelectedFilter}
        />
      )}
      <QueryList
        query={bookingsQuery}
        items={
          isArrivingToday
            ? sortArrivals(bookingsQuery.currentData?.items)
            : undefined
        }
        emptyState={
          <EmptyState
            image="emptySearch"
            title={t(
              search ? "bookingList.noMatchTitle" : "bookingList.emptyTitle",
            )}
            message={t("bookingList.emptyMessage")}
            action={{
              title: t("manualBooking.title"),
              onPress: openManualBooking,
            }}
          />
        }
        renderItem={({ item }) => (
          <BookingRow booking={item} isArrivingToday={isArrivingToday} />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

export default BookingListScreen;
