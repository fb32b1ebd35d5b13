import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Plug from "lucide-react-native/icons/plug";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import EmptyState from "@components/states/EmptyState";
import routeNames from "@utils/routeNames";

const ImportIntro = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <EmptyState
        image="emptyInbox"
        title={t("bookingImport.introTitle")}
        message={t("bookingImport.introMessage")}
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} tone="success" />}
          title={t("bookingImport.formats")}
          subtitle={t("bookingImport.limits")}
        />
        <ListRow
          leading={<IconTile icon={Plug} />}
          title={t("bookingImport.connectPms")}
          subtitle={t("bookingImport.connectPmsMessage")}
          onPress={() => navigation.navigate(routeNames.pmsConnection)}
        />
      </RowGroup>
    </>
  );
};

export default ImportIntro;
