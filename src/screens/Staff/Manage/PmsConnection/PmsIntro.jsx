import { useTranslation } from "react-i18next";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowUpFromLine from "lucide-react-native/icons/arrow-up-from-line";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import EmptyState from "@components/states/EmptyState";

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
        <ListRow
          leading={<IconTile icon={ArrowDownToLine} />}
          title={t("pmsConnection.inboundTitle")}
          subtitle={t("pmsConnection.inboundMessage")}
        />
        <ListRow
          leading={<IconTile icon={ArrowUpFromLine} />}
          title={t("pmsConnection.outboundTitle")}
          subtitle={t("pmsConnection.outboundMessage")}
        />
      </RowGroup>
    </>
  );
};

export default PmsIntro;
