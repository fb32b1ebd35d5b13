import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { api } from "@api";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import Illustration from "@components/Illustration";
import SectionHeader from "@components/SectionHeader";
import QueryContent from "@components/states/QueryContent";
import RowListSkeleton from "@components/states/RowListSkeleton";
import TextButton from "@components/TextButton";
import { useCurrentHostel } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import InviteCard from "./InviteCard";

const NoInvitesCard = () => {
  const { t } = useTranslation();

  return (
    <Card>
      <Illustration name="emptyInbox" width={140} />
      <AppText color="textSecondary" align="center">
        {t("team.noInvites")}
      </AppText>
    </Card>
  );
};

const PendingInvites = () => {
  const { t } = useTranslation();
  const invitesQuery = usePagedQuery(api.endpoints.listInvitesPages, {
    hostelId: useCurrentHostel().id,
  });

  return (
    <Column gap="md" style={styles.section}>
      <SectionHeader title={t("team.invitesHeading")} />
      <QueryContent
        query={invitesQuery}
        skeleton={<RowListSkeleton rowCount={1} />}
      >
        {({ items }) =>
          items.length === 0 ? (
            <NoInvitesCard />
          ) : (
            items.map((invite) => (
              <InviteCard key={invite.email} invite={invite} />
            ))
          )
        }
      </QueryContent>
      {invitesQuery.hasNextPage && (
        <TextButton
          title={t("team.moreInvites")}
          onPress={invitesQuery.fetchNextPage}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  section: { paddingTop: spacing.lg },
});

export default PendingInvites;
