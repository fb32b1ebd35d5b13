import { useTranslation } from "react-i18next";
import { useGetHostelQuery } from "@api";
import Sheet from "@components/sheets/Sheet";
import EmptyState from "@components/states/EmptyState";
import QueryContent from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import WifiCredentials from "@screens/Guest/HouseGuide/WifiCredentials";

const DeskWifiSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const hostelQuery = useGetHostelQuery({ id: useCurrentHostel().id });

  return (
    <Sheet sheet={sheet} title={t("manage.desk.wifi")}>
      <QueryContent query={hostelQuery} skeleton={<Skeleton height={320} />}>
        {(hostel) =>
          hostel.wifiName ? (
            <WifiCredentials hostel={hostel} />
          ) : (
            <EmptyState
              image="offline"
              title={t("manage.desk.noWifiTitle")}
              message={t("manage.desk.noWifiMessage")}
            />
          )
        }
      </QueryContent>
    </Sheet>
  );
};

export default DeskWifiSheet;
