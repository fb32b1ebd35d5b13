import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import Badge from "@components/Badge";
import { useMe } from "@hooks/useAccount";
import { getFirstName } from "@utils/text";

const RequestOwnerBadge = ({
  request: { status, claimedBy, claimedByName },
}) => {
  const { t } = useTranslation();
  const { user } = useMe();

  if (status === "open") {
    return <Badge tone="warning" label={t("staffInbox.unclaimed")} />;
  }
  if (status === "resolved") {
    return <Badge tone="success" label={t("staffInbox.resolved")} />;
  }
  if (claimedBy === user.id) {
    return <Badge tone="info" label={t("staffInbox.claimedByUser")} />;
  }
  return (
    <Badge
      label={t("staffInbox.claimedByOther", {
        name: getFirstName(claimedByName),
      })}
      style={styles.named}
    />
  );
};

const styles = StyleSheet.create({ named: { flexShrink: 1 } });

export default RequestOwnerBadge;
