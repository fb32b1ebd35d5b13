import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Pencil from "lucide-react-native/icons/pencil";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import Undo from "lucide-react-native/icons/undo-2";
import UserPen from "lucide-react-native/icons/user-pen";
import { useGetBookingQuery, useUpdateBookingStatusMutation } from "@api";
import Avatar from "@components/Avatar";
import ListRow from "@components/ListRow";
import Notice from "@components/Notice";
import PersonHeader from "@components/PersonHeader";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import SectionHeader from "@components/SectionHeader";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import DetailSkeleton from "@components/states/DetailSkeleton";
import QueryContent, { getVisibleData } from "@components/states/QueryContent";
import { useSheet } from "@hooks/useSheet";
import routeNames from "@utils/routeNames";
import { showErrorToast } from "@utils/toasts";
import CheckInStatusBadge from "../CheckIns/CheckInStatusBadge";
import BookingCard from "./BookingCard";
import BookingNameSheet from "./BookingNameSheet";
import { getBookingName } from "./BookingRow";
import BookingStatusBadge from "./BookingStatusBadge";
import BookingStatusButton from "./BookingStatusButton";

const GuestList = ({ guests }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (guests.length === 0) {
    return <Notice tone="neutral" message={t("booking.noGuests")} />;
  }
  return (
    <RowGroup>
      {guests.map(({ stayId, displayName, checkInStatus }) => (
        <ListRow
          key={stayId}
          leading={<Avatar name={displayName} />}
          title={displayName}
          badge={<CheckInStatusBadge status={checkInStatus} />}
          onPress={() =>
            navigation.navigate(routeNames.guestDetail, { stayId })
          }
        />
      ))}
    </RowGroup>
  );
};

const BookingActions = ({ booking }) => {
  const { id: bookingId, reference, status, pmsBookingId } = booking;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateBookingStatus] = useUpdateBookingStatusMutation();
  const nameSheet = useSheet();
  const cancelSheet = useSheet();
  // A booking from the PMS is changed and cancelled there.
  const isCancellable = status === "confirmed" && !pmsBookingId;

  const updateStatus = (nextStatus) =>
    updateBookingStatus({
      id: bookingId,
      body: { status: nextStatus },
    }).unwrap();

  return (
    <>
      <RowGroup>
        {status !== "cancelled" && (
          <ListRow
            icon={QrCodeIcon}
            title={t("booking.showJoinQr")}
            onPress={() =>
              navigation.navigate(routeNames.joinQr, { bookingId, reference })
            }
          />
        )}
        <ListRow
          icon={NotebookPen}
          title={t("booking.notes")}
          onPress={() =>
            navigation.navigate(routeNames.bookingNotes, { bookingId })
          }
        />
        {!pmsBookingId && (
          <ListRow
            icon={Pencil}
            title={t("booking.edit")}
            onPress={() =>
              navigation.navigate(routeNames.bookingEditor, { booking })
            }
          />
        )}
        {!pmsBookingId && (
          <ListRow
            icon={UserPen}
            title={t("booking.editName")}
            onPress={nameSheet.open}
          />
        )}
        {status === "in_house" && (
          <ListRow
            icon={Undo}
            title={t("booking.undoArrival")}
            trailing={null}
            onPress={() => updateStatus("confirmed").catch(showErrorToast)}
          />
        )}
        {isCancellable && (
          <ListRow
            icon={CalendarX}
            title={t("booking.cancel")}
            color="error"
            trailing={null}
            onPress={cancelSheet.open}
          />
        )}
      </RowGroup>
      <BookingNameSheet
        key={getBookingName(booking)}
        sheet={nameSheet}
        booking={booking}
      />
      <ConfirmSheet
        sheet={cancelSheet}
        title={t("booking.cancelTitle", { reference })}
        message={t("booking.cancelMessage")}
        confirmTitle={t("booking.cancel")}
        cancelTitle={t("booking.keep")}
        onConfirm={() => updateStatus("cancelled")}
      />
    </>
  );
};

const BookingDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const bookingQuery = useGetBookingQuery({ id: route.params.bookingId });
  const booking = getVisibleData(bookingQuery);

  return (
    <Screen
      title={t("booking.title")}
      footer={booking && <BookingStatusButton booking={booking} />}
    >
      <ScreenScrollView onRefresh={bookingQuery.refetch}>
        <QueryContent query={bookingQuery} skeleton={<DetailSkeleton />}>
          {() => (
            <>
              <PersonHeader
                name={getBookingName(booking)}
                subtitle={t(
                  booking.pmsBookingId
                    ? "booking.fromPms"
                    : "booking.addedByStaff",
                )}
                trailing={<BookingStatusBadge status={booking.status} />}
              />
              <BookingCard booking={booking} />
              {(booking.status !== "cancelled" ||
                booking.guests.length > 0) && (
                <>
                  <SectionHeader title={t("booking.guests")} />
                  <GuestList guests={booking.guests} />
                </>
              )}
              <BookingActions booking={booking} />
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default BookingDetailScreen;
