import { useTranslation } from "react-i18next";
import { useGetManageSummaryQuery } from "@api";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import { useStaffMembership } from "@hooks/useAccount";
import { useRefreshAll } from "@hooks/useRefreshAll";
import DeskHostelCard from "./Desk/DeskHostelCard";
import DeskShortcuts from "./Desk/DeskShortcuts";
import { listManageSections } from "./manageSections";
import SetupProgressCard from "./Setup/SetupProgressCard";

const ManageScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { role, hostel } = useStaffMembership();
  const refreshAll = useRefreshAll();
  // The rows are navigation, so they work without their subtitles while the summary loads or fails.
  const { currentData: summary } = useGetManageSummaryQuery({
    hostelId: hostel.id,
  });

  return (
    <Screen hasLargeTitle title={t("manage.title")}>
      <ScreenScrollView onRefresh={refreshAll}>
        {role === "manager" ? <SetupProgressCard /> : <DeskHostelCard />}
        <RowGroup>
          {listManageSections(role).map(
            ({ name, icon, routeName, getSubtitle }) => (
              <ListRow
                key={name}
                leading={<IconTile icon={icon} />}
                title={t(`manage.sections.${name}`)}
                subtitle={summary && getSubtitle(summary, hostel.timezone)}
                onPress={() => navigation.navigate(routeName)}
              />
            ),
          )}
        </RowGroup>
        <DeskShortcuts />
      </ScreenScrollView>
    </Screen>
  );
};

export default ManageScreen;
