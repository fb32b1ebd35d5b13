import { useState } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import groupBy from "lodash/groupBy";
import keyBy from "lodash/keyBy";
import times from "lodash/times";
import union from "lodash/union";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { api, useListOrderDaysQuery } from "@api";
import { spacing } from "@assets/scales";
import IconButton from "@components/IconButton";
import MonthCalendar from "@components/MonthCalendar";
import Screen from "@components/screen/Screen";
import SectionHeader from "@components/SectionHeader";
import Sheet from "@components/sheets/Sheet";
import CardListSkeleton from "@components/states/CardListSkeleton";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useCurrentHostel } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import { useSheet } from "@hooks/useSheet";
import DayPicker from "@screens/common/Extras/DayPicker";
import { addDays, formatRelativeDate, getLocalDate } from "@utils/dates";
import OfferOrdersCard from "./OfferOrdersCard";

const LISTED_DAY_COUNT = 7;
const PAGE_SIZE = 200;

/** Offers the coming week, each later date with orders, and the selected date. */
const OrderDayPicker = ({ today, value, onChange }) => {
  const { t } = useTranslation();
  const { currentData } = useListOrderDaysQuery({
    hostelId: useCurrentHostel().id,
  });
  const orderDaysByDate = keyBy(currentData?.items, "date");
  const weekDates = times(LISTED_DAY_COUNT, (index) => addDays(today, index));

  const days = union(weekDates, Object.keys(orderDaysByDate), [value])
    .sort()
    .map((date) => {
      const orderDay = orderDaysByDate[date];
      const caption = orderDay
        ? t("staffOrder.orderCount", { count: orderDay.orderCount })
        : "–";
      return { date, caption, badgeCount: orderDay?.conflictCount };
    });

  return (
    <DayPicker
      label={t("staffOrder.day")}
      days={days}
      value={value}
      onChange={onChange}
      style={styles.dayPicker}
    />
  );
};

const StaffOrderListScreen = () => {
  const { t } = useTranslation();
  const hostel = useCurrentHostel();
  const calendarSheet = useSheet();
  const today = getLocalDate(hostel.timezone);
  const [serviceDate, setServiceDate] = useState(today);
  const ordersQuery = usePagedQuery(api.endpoints.listStaffOrdersPages, {
    hostelId: hostel.id,
    serviceDate,
    limit: PAGE_SIZE,
  });
  const ordersByOfferId = groupBy(ordersQuery.currentData?.items, "offerId");

  function selectCalendarDate(date) {
    setServiceDate(date);
    calendarSheet.close();
  }

  return (
    <Screen
      title={t("staffOrder.listTitle")}
      headerActions={
        <IconButton
          icon={CalendarDays}
          label={t("offer.pickDay")}
          onPress={calendarSheet.open}
        />
      }
    >
      <OrderDayPicker
        today={today}
        value={serviceDate}
        onChange={setServiceDate}
      />
      <QueryList
        query={ordersQuery}
        items={Object.entries(ordersByOfferId).map(([id, orders]) => ({
          id,
          orders,
        }))}
        header={
          <SectionHeader
            title={formatRelativeDate(serviceDate, hostel.timezone)}
          />
        }
        separator="gap"
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState
            image="emptyOffers"
            title={t("staffOrder.emptyTitle")}
            message={t("staffOrder.emptyMessage")}
            action={{
              title: t("staffOrder.pickOtherDay"),
              variant: "secondary",
              onPress: calendarSheet.open,
            }}
          />
        }
        renderItem={({ item }) => <OfferOrdersCard orders={item.orders} />}
      />
      <Sheet sheet={calendarSheet} title={t("offer.pickDay")}>
        <MonthCalendar value={serviceDate} onChange={selectCalendarDate} />
      </Sheet>
    </Screen>
  );
};

const styles = StyleSheet.create({
  dayPicker: { marginVertical: spacing.sm },
});

export default StaffOrderListScreen;
