import { useTranslation } from "react-i18next";
import RowGroup from "@components/RowGroup";
import EmptyState from "@components/states/EmptyState";
import PmsDirectionRow from "./PmsDirectionRow";

const PmsIntro = () => {
  const { t } = useTranslation();

  return (
    <>
      <EmptyState
        image="offline"
        title={t("pmsSync.status.notConnected")}
        message={t("pmsConnection.introMessage")}
      />
      <RowGroup>
        <PmsDirectionRow direction="inbound" />
        <PmsDirectionRow direction="outbound" />
      </RowGroup>
    </>
  );
};

export default PmsIntro;
