import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  useDisconnectPmsMutation,
  useGetPmsConnectionStatusQuery,
  useTestPmsConnectionMutation,
} from "@api";
import Button from "@components/Button";
import Column from "@components/Column";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import QueryContent from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import { useSheet } from "@hooks/useSheet";
import { showErrorToast, showSuccessToast } from "@utils/toasts";
import PmsConnectionDetails from "./PmsConnectionDetails";
import PmsIntro from "./PmsIntro";
import PmsUrlSheet from "./PmsUrlSheet";

const PmsConnectionSkeleton = () => (
  <Column gap="lg">
    <Skeleton height={68} />
    <Skeleton height={170} />
    <Skeleton height={160} />
  </Column>
);

const PmsConnectionScreen = () => {
  const { t } = useTranslation();
  const { id } = useCurrentHostel();
  const statusQuery = useGetPmsConnectionStatusQuery({ id });
  const [testPmsConnection] = useTestPmsConnectionMutation();
  const [disconnectPms] = useDisconnectPmsMutation();
  const [secret, setSecret] = useState(null);
  const urlSheet = useSheet();
  const disconnectSheet = useSheet();
  const connection = statusQuery.currentData?.connection;

  async function runConnectionTest() {
    const { errorCode } = await testPmsConnection({ id }).unwrap();
    if (errorCode) {
      showErrorToast({ code: errorCode });
    } else {
      showSuccessToast(t("pmsConnection.testPassed"));
    }
  }

  const footerButton = connection ? (
    <Button
      title={t("pmsConnection.test")}
      requiresConnection
      onPress={runConnectionTest}
    />
  ) : (
    <Button
      title={t("pmsConnection.connect")}
      requiresConnection
      onPress={urlSheet.open}
    />
  );

  return (
    <Screen
      title={t("pmsConnection.title")}
      footer={statusQuery.currentData && footerButton}
    >
      <ScreenScrollView onRefresh={statusQuery.refetch}>
        <QueryContent query={statusQuery} skeleton={<PmsConnectionSkeleton />}>
          {(status) =>
            connection ? (
              <PmsConnectionDetails
                status={status}
                secret={secret}
                onChange={urlSheet.open}
                onDisconnect={disconnectSheet.open}
              />
            ) : (
              <PmsIntro />
            )
          }
        </QueryContent>
      </ScreenScrollView>

      <PmsUrlSheet
        key={connection?.url}
        sheet={urlSheet}
        currentUrl={connection?.url}
        onConnected={setSecret}
      />
      <ConfirmSheet
        sheet={disconnectSheet}
        title={t("pmsConnection.disconnectTitle")}
        message={t("pmsConnection.disconnectMessage")}
        confirmTitle={t("pmsConnection.disconnect")}
        onConfirm={() => disconnectPms({ id }).unwrap()}
      />
    </Screen>
  );
};

export default PmsConnectionScreen;
