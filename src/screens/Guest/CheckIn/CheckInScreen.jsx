import { useTranslation } from "react-i18next";
import { useGetCheckInQuery } from "@api";
import Button from "@components/Button";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import SectionHeader from "@components/SectionHeader";
import EmptyState from "@components/states/EmptyState";
import QueryContent from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import { useActiveStay } from "@hooks/useAccount";
import CheckInDetailsCard from "@screens/common/CheckInDetailsCard";
import { formatStayDate, getLocalDate } from "@utils/dates";
import CheckInFormScreen from "./CheckInFormScreen";
import CheckInQrScreen from "./CheckInQrScreen";
import { getCheckInStage } from "./checkInStage";

const STAGE_IMAGES = {
  notOpen: "emptyActivities",
  submitted: "success",
  closed: "locked",
};

/** Shows the form, the QR code, or the read-only status of the stay's check-in. */
const CheckInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const stay = useActiveStay();
  const stage = getCheckInStage(stay, getLocalDate(stay.hostel.timezone));
  const needsDetails = stage === "submitted" || stage === "rejected";
  const checkInQuery = useGetCheckInQuery(
    { id: stay.checkIn?.id },
    { skip: !needsDetails },
  );

  if (stage === "confirmed") {
    return <CheckInQrScreen stay={stay} />;
  }
  if (stage === "open" || (stage === "rejected" && checkInQuery.currentData)) {
    return (
      <CheckInFormScreen
        stay={stay}
        rejectedCheckIn={checkInQuery.currentData}
      />
    );
  }

  return (
    <Screen
      title={t("checkIn.title")}
      footer={
        <Button
          title={t("common.backToHome")}
          variant="secondary"
          onPress={navigation.goBack}
        />
      }
    >
      <ScreenScrollView>
        {stage in STAGE_IMAGES && (
          <EmptyState
            image={STAGE_IMAGES[stage]}
            title={t(`stayStatus.${stage}.title`, {
              date: formatStayDate(stay.checkInOpensOn),
            })}
            message={t(`checkIn.explanation.${stage}`)}
          />
        )}
        {needsDetails && (
          <QueryContent
            query={checkInQuery}
            skeleton={<Skeleton height={220} />}
            isCompact={stage === "submitted"}
          >
            {(checkIn) => (
              <>
                <SectionHeader title={checkIn.fullName} />
                <CheckInDetailsCard checkIn={checkIn} />
              </>
            )}
          </QueryContent>
        )}
      </ScreenScrollView>
    </Screen>
  );
};

export default CheckInScreen;
