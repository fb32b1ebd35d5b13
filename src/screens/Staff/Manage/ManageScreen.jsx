import { useTranslation } from "react-i18next";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import routeNames from "@utils/routeNames";

const ManageScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <Screen hasLargeTitle title={t("manage.title")}>
      <ScreenScrollView>
        <RowGroup>
          <ListRow
            leading={<IconTile icon={CalendarDays} />}
            title={t("bookingList.title")}
            onPress={() => navigation.navigate(routeNames.bookingList)}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
};

export default ManageScreen;
