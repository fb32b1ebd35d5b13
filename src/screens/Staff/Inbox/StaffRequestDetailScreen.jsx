import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import Check from "lucide-react-native/icons/check";
import {
  useGetRequestQuery,
  useReleaseRequestMutation,
  useReopenRequestMutation,
  useResolveRequestMutation,
} from "@api";
import { sizes, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Row from "@components/Row";
import Screen from "@components/screen/Screen";
import { getVisibleData } from "@components/states/QueryContent";
import { useCurrentHostel } from "@hooks/useAccount";
import RequestThread from "@screens/common/Inbox/RequestThread";
import { formatLocalDateTime } from "@utils/dates";
import ClaimRequestButton from "./ClaimRequestButton";
import GuestDetailButton from "./GuestDetailButton";
import ReplyTemplateButton from "./ReplyTemplateButton";
import RequestOwnerBadge from "./RequestOwnerBadge";

const RequestActionBar = ({ request }) => {
  const { t } = useTranslation();
  const [releaseRequest] = useReleaseRequestMutation();
  const [resolveRequest] = useResolveRequestMutation();
  const [reopenRequest] = useReopenRequestMutation();
  const { timezone } = useCurrentHostel();
  const { id, status, resolvedAt } = request;

  return (
    <Row gap="sm" justify="space-between" style={styles.bar}>
      <RequestOwnerBadge request={request} />
      <Row gap="sm" style={styles.bar}>
        {status === "claimed" && (
          <Button
            title={t("staffInbox.release")}
            variant="secondary"
            isSmall
            requiresConnection
            onPress={() => releaseRequest({ id }).unwrap()}
          />
        )}
        {status === "open" && <ClaimRequestButton request={request} />}
        {status === "resolved" ? (
          <>
            <AppText variant="small" color="textSecondary">
              {formatLocalDateTime(resolvedAt, timezone)}
            </AppText>
            <Button
              title={t("staffInbox.reopen")}
              variant="secondary"
              isSmall
              requiresConnection
              onPress={() => reopenRequest({ id }).unwrap()}
            />
          </>
        ) : (
          <Button
            title={t("staffInbox.resolve")}
            icon={Check}
            variant={status === "claimed" ? "primary" : "secondary"}
            isSmall
            requiresConnection
            onPress={() => resolveRequest({ id }).unwrap()}
          />
        )}
      </Row>
    </Row>
  );
};

const StaffRequestDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const requestQuery = useGetRequestQuery({ id: requestId });
  const request = getVisibleData(requestQuery);

  return (
    <Screen
      title={request?.guestName ?? t("request.title")}
      headerActions={request && <GuestDetailButton stayId={request.stayId} />}
    >
      <RequestThread
        query={requestQuery}
        placeholder={t("staffInbox.placeholder")}
        composerAccessory={<ReplyTemplateButton threadId={requestId} />}
        renderStatus={() => <RequestActionBar request={request} />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexWrap: "wrap",
    alignContent: "center",
    rowGap: spacing.xs,
  },
});

export default StaffRequestDetailScreen;
