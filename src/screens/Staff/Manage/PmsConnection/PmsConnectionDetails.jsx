import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Unplug from "lucide-react-native/icons/unplug";
import AppText from "@components/AppText";
import Card from "@components/Card";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import routeNames from "@utils/routeNames";
import CopyableValue from "./CopyableValue";
import PmsAddressRow from "./PmsAddressRow";
import PmsStatusNotice from "./PmsStatusNotice";

/** `secret` is known only right after connecting. */
const PmsConnectionDetails = ({
  status: { connection, webhookUrl },
  secret,
  onChange,
  onDisconnect,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <PmsStatusNotice connection={connection} />
      {Boolean(secret) && (
        <Card tone="warning">
          <CopyableValue
            label={t("pmsConnection.webhookUrl")}
            value={webhookUrl}
          />
          <CopyableValue label={t("pmsConnection.secret")} value={secret} />
          <AppText variant="small" weight="medium" color="warning">
            {t("pmsConnection.secretWarning")}
          </AppText>
        </Card>
      )}
      <RowGroup>
        <PmsAddressRow direction="inbound" url={webhookUrl} />
        <PmsAddressRow direction="outbound" url={connection.url} />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={RefreshCw}
          title={t("pmsSync.title")}
          onPress={() => navigation.navigate(routeNames.pmsSyncList)}
        />
        <ListRow
          icon={KeyRound}
          title={t("pmsConnection.change")}
          onPress={onChange}
        />
        <ListRow
          icon={Unplug}
          title={t("pmsConnection.disconnect")}
          color="error"
          trailing={null}
          onPress={onDisconnect}
        />
      </RowGroup>
    </>
  );
};

export default PmsConnectionDetails;
