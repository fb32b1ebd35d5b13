import { useTranslation } from "react-i18next";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Card from "@components/Card";
import IconText from "@components/IconText";
import { getVisibleData } from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import ActivityCard from "./ActivityCard";
import { useActivityQuery } from "./useActivityQuery";

const CARD_HEIGHT = 114;

/** The card that announces an activity in the hostel chat. */
const ActivityMessageCard = ({ activityId, onLongPress }) => {
  const { t } = useTranslation();
  const activityQuery = useActivityQuery(activityId, {
    refetchOnMountOrArgChange: false,
  });
  const activity = getVisibleData(activityQuery);

  if (activity) {
    return (
      <ActivityCard activity={activity} isInChat onLongPress={onLongPress} />
    );
  }
  if (activityQuery.isError) {
    return (
      <Card>
        <IconText icon={CalendarDays} text={t("activity.unavailable")} />
      </Card>
    );
  }
  return <Skeleton height={CARD_HEIGHT} />;
};

export default ActivityMessageCard;
