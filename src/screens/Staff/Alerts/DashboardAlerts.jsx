import sortBy from "lodash/sortBy";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Button from "@components/Button";
import Notice from "@components/Notice";
import TextButton from "@components/TextButton";
import { useIsOffline } from "@hooks/useIsOffline";
import routeNames from "@utils/routeNames";
import AlertCard from "./AlertCard";
import { useUnresolvedAlertsQuery } from "./useUnresolvedAlertsQuery";

const MAX_CARD_COUNT = 3;

const DashboardAlerts = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const alertsQuery = useUnresolvedAlertsQuery();
  // Alerts without an owner come first.
  const alerts = sortBy(
    alertsQuery.currentData?.items,
    ({ status }) => status !== "open",
  );

  return (
    <>
      {alertsQuery.isError && !isOffline && (
        <Notice
          tone="warning"
          message={t("alerts.loadFailed")}
          action={
            <TextButton
              title={t("alerts.reload")}
              onPress={alertsQuery.refetch}
            />
          }
        />
      )}
      {alerts.slice(0, MAX_CARD_COUNT).map((alert) => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
      {alerts.length > MAX_CARD_COUNT && (
        <Button
          title={t("alerts.seeAll")}
          variant="secondary"
          isSmall
          onPress={() => navigation.navigate(routeNames.alertList)}
        />
      )}
    </>
  );
};

export default DashboardAlerts;
