import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import IdCard from "lucide-react-native/icons/id-card";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useRemoveStayMutation } from "@api";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import { useSheet } from "@hooks/useSheet";
import routeNames from "@utils/routeNames";
import CheckInStatusBadge from "../CheckIns/CheckInStatusBadge";

/** Links to a stay's check-in and booking, and removes the stay. */
const GuestStayRows = ({ stay, name }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [removeStay] = useRemoveStayMutation();
  const removeSheet = useSheet();
  const { checkIn, booking } = stay;

  return (
    <>
      <RowGroup>
        <ListRow
          icon={IdCard}
          title={t("checkInReview.title")}
          subtitle={checkIn?.fullName}
          badge={<CheckInStatusBadge status={checkIn?.status} />}
          onPress={
            checkIn &&
            (() =>
              navigation.navigate(routeNames.checkInReview, {
                checkInId: checkIn.id,
              }))
          }
        />
        <ListRow
          icon={CalendarDays}
          title={t("booking.title")}
          value={booking.reference}
          onPress={() =>
            navigation.navigate(
              routeNames.bookingDetail,
              { bookingId: booking.id },
              { pop: true },
            )
          }
        />
        {stay.accessStatus !== "removed" && (
          <ListRow
            icon={UserMinus}
            title={t("guestDetail.remove")}
            color="error"
            trailing={null}
            onPress={removeSheet.open}
          />
        )}
      </RowGroup>
      <ConfirmSheet
        sheet={removeSheet}
        title={t("guestDetail.removeTitle", { name })}
        message={t("guestDetail.removeMessage")}
        confirmTitle={t("guestDetail.remove")}
        onConfirm={() => removeStay({ id: stay.id }).unwrap()}
      />
    </>
  );
};

export default GuestStayRows;
