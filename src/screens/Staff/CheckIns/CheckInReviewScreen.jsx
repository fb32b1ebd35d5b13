import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { api, useGetCheckInQuery } from "@api";
import DetailRow from "@components/DetailRow";
import Notice from "@components/Notice";
import PersonHeader from "@components/PersonHeader";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import SectionHeader from "@components/SectionHeader";
import DetailSkeleton from "@components/states/DetailSkeleton";
import QueryContent, { getVisibleData } from "@components/states/QueryContent";
import { useCurrentHostel } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import CheckInDetailsCard from "@screens/common/CheckInDetailsCard";
import { formatTimeAgo } from "@utils/dates";
import routeNames from "@utils/routeNames";
import BookingCard from "../Bookings/BookingCard";
import PmsSyncBadge from "../PmsSync/PmsSyncBadge";
import CheckInDecisionButtons from "./CheckInDecisionButtons";
import CheckInOutcome from "./CheckInOutcome";
import CheckInStatusBadge from "./CheckInStatusBadge";

const CheckInReview = ({ checkIn }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { booking, matchesBookingSurname } = checkIn;

  return (
    <>
      <PersonHeader
        name={checkIn.fullName}
        subtitle={formatTimeAgo(checkIn.updatedAt)}
        trailing={<CheckInStatusBadge status={checkIn.status} />}
      />
      {checkIn.status === "rejected" && (
        <Notice
          tone="warning"
          title={t("checkInReview.reason")}
          message={checkIn.rejectReason}
        />
      )}
      <Notice
        tone={matchesBookingSurname ? "success" : "warning"}
        message={t(
          matchesBookingSurname
            ? "checkInReview.surnameMatches"
            : "checkInReview.surnameDiffers",
          { surname: booking.surname },
        )}
      />
      <CheckInDetailsCard checkIn={checkIn} />
      <SectionHeader
        title={t("booking.title")}
        actionTitle={t("booking.addNote")}
        onActionPress={() =>
          navigation.navigate(routeNames.bookingNotes, {
            bookingId: booking.id,
          })
        }
      />
      <BookingCard booking={booking}>
        <DetailRow label={t("pmsSync.label")}>
          <PmsSyncBadge status={checkIn.pmsSync ?? "awaitingConfirmation"} />
        </DetailRow>
      </BookingCard>
    </>
  );
};

const ReviewFooter = ({ checkIn, queue }) =>
  checkIn.status === "submitted" ? (
    <CheckInDecisionButtons key={checkIn.id} checkIn={checkIn} />
  ) : (
    <CheckInOutcome
      checkIn={checkIn}
      nextCheckIn={queue.find(({ id }) => id !== checkIn.id)}
    />
  );

const CheckInReviewScreen = ({ route }) => {
  const { t } = useTranslation();
  const { checkInId } = route.params;
  const checkInQuery = useGetCheckInQuery({ id: checkInId });
  const checkIn = getVisibleData(checkInQuery);
  const queueQuery = usePagedQuery(api.endpoints.listCheckInsPages, {
    hostelId: useCurrentHostel().id,
    status: "submitted",
  });
  const queue = queueQuery.currentData?.items ?? [];
  const queuePosition = queue.findIndex(({ id }) => id === checkInId) + 1;

  return (
    <Screen
      title={
        queuePosition > 0
          ? t("checkInReview.queueTitle", {
              position: queuePosition,
              total: queue.length,
            })
          : t("checkInReview.title")
      }
      footer={checkIn && <ReviewFooter checkIn={checkIn} queue={queue} />}
    >
      <ScreenScrollView onRefresh={checkInQuery.refetch}>
        <QueryContent query={checkInQuery} skeleton={<DetailSkeleton />}>
          {() => <CheckInReview checkIn={checkIn} />}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default CheckInReviewScreen;
