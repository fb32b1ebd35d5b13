import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { useListBookingsQuery } from "@api";
import Column from "@components/Column";
import RowGroup from "@components/RowGroup";
import SectionHeader from "@components/SectionHeader";
import EmptyState from "@components/states/EmptyState";
import QueryContent from "@components/states/QueryContent";
import RowListSkeleton from "@components/states/RowListSkeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import routeNames from "@utils/routeNames";
import { ARRIVALS_PAGE_SIZE, sortArrivals } from "../Bookings/arrivals";
import BookingRow from "../Bookings/BookingRow";

const MAX_ROW_COUNT = 8;

/** Lists the guests who are expected next. */
const ArrivalsSection = ({ arrivalCount }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const arrivalsQuery = useListBookingsQuery({
    hostelId: useCurrentHostel().id,
    filter: "arriving_today",
    limit: ARRIVALS_PAGE_SIZE,
  });

  if (arrivalCount === 0) {
    return (
      <EmptyState
        image="allDone"
        title={t("dashboard.noArrivals")}
        action={{
          title: t("manualBooking.title"),
          variant: "secondary",
          onPress: () => navigation.navigate(routeNames.manualBooking),
        }}
      />
    );
  }
  return (
    <Column gap="xs">
      <SectionHeader
        title={t("bookingList.filters.arriving_today")}
        actionTitle={t("dashboard.allArrivals", { total: arrivalCount })}
        onActionPress={() => navigation.navigate(routeNames.bookingList)}
      />
      <QueryContent
        query={arrivalsQuery}
        skeleton={<RowListSkeleton rowCount={3} />}
        isCompact
      >
        {({ items }) => (
          <RowGroup isPlain>
            {sortArrivals(items)
              .slice(0, MAX_ROW_COUNT)
              .map((booking) => (
                <BookingRow
                  key={booking.id}
                  booking={booking}
                  isArrivingToday
                />
              ))}
          </RowGroup>
        )}
      </QueryContent>
    </Column>
  );
};

export default ArrivalsSection;
