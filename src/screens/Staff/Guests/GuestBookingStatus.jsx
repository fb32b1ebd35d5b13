import { StyleSheet } from "react-native";
import { spacing } from "@assets/scales";
import Card from "@components/Card";
import BookingStatusBadge from "../Bookings/BookingStatusBadge";
import BookingStatusButton from "../Bookings/BookingStatusButton";

/** Keeps the arrival and check-out in view while an alert's buttons fill the footer. */
const GuestBookingStatus = ({ booking }) => (
  <Card style={styles.card}>
    <BookingStatusBadge status={booking.status} />
    <BookingStatusButton booking={booking} isSmall />
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});

export default GuestBookingStatus;
