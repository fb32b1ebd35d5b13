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
import QueryContent from "@components/states/QueryContent";
import { useCurrentHostel } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import CheckInDetailsCard from "@screens/common/CheckInDetailsCard";
import { formatTimeAgo } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import BookingCard from "../Bookings/BookingCard";
import PmsSyncBadge from "../PmsSync/PmsSyncBadge";
import CheckInDecisionButtons from "./CheckInDecisionButtons";
import CheckInStatusBadge from "./CheckInStatusBadge";

const CheckInReview = ({ checkIn }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { booking, reviewerName, matchesBookingSurname } = checkIn;
  const subtitle = joinDetails([
    formatTimeAgo(checkIn.updatedAt),
    reviewerName && t("checkInReview.reviewedBy", { name: reviewerName }),
  ]);

  return (
    <>
      <PersonHeader
        name={checkIn.fullName}
        subtitle={subtitle}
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

/** After a decision it moves on to the next check-in of the queue. */
const CheckInReviewScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { checkInId } = route.params;
  const checkInQuery = useGetCheckInQuery({ id: checkInId });
  const checkIn = checkInQuery.currentData;
  const queueQuery = usePagedQuery(api.endpoints.listCheckInsPages, {
    hostelId: useCurrentHostel().id,
    status: "submitted",
  });
  const queue = queueQuery.currentData?.items ?? [];
  const queuePosition = queue.findIndex(({ id }) => id === checkInId) + 1;

  function showNextCheckIn() {
    const nextCheckIn = queue.find(({ id }) => id !== checkInId);
    if (nextCheckIn) {
      navigation.setParams({ checkInId: nextCheckIn.id });
    } else {
      navigation.goBack();
    }
  }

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
      footer={
        checkIn?.status === "submitted" && (
          <CheckInDecisionButtons
            key={checkInId}
            checkIn={checkIn}
            onDecided={showNextCheckIn}
          />
        )
      }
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
