import { useTranslation } from "react-i18next";
import { api } from "@api";
import AppText from "@components/AppText";
import Screen from "@components/screen/Screen";
import CardListSkeleton from "@components/states/CardListSkeleton";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useCurrentHostel } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import MutedGuestCard from "./MutedGuestCard";

const MutedGuestListScreen = () => {
  const { t } = useTranslation();
  const mutesQuery = usePagedQuery(api.endpoints.listMutedUsersPages, {
    id: useCurrentHostel().id,
  });
  const hasMutedGuests = mutesQuery.currentData?.items.length > 0;

  return (
    <Screen title={t("mutedGuestList.title")}>
      <QueryList
        query={mutesQuery}
        separator="gap"
        skeleton={<CardListSkeleton />}
        header={
          hasMutedGuests && (
            <AppText variant="small" color="textSecondary">
              {t("mutedGuestList.explanation")}
            </AppText>
          )
        }
        emptyState={
          <EmptyState
            image="allDone"
            title={t("mutedGuestList.emptyTitle")}
            message={t("mutedGuestList.emptyMessage")}
          />
        }
        renderItem={({ item }) => <MutedGuestCard key={item.id} guest={item} />}
      />
    </Screen>
  );
};

export default MutedGuestListScreen;
