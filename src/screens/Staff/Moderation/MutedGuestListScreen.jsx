import { useTranslation } from "react-i18next";
import { api, useUnmuteUserMutation } from "@api";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useCurrentHostel } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import RestrictedUserRow from "@screens/Community/RestrictedUserRow";

const MutedGuestListScreen = () => {
  const { t } = useTranslation();
  const hostelId = useCurrentHostel().id;
  const mutesQuery = usePagedQuery(api.endpoints.listMutedUsersPages, {
    id: hostelId,
  });
  const [unmuteUser] = useUnmuteUserMutation();

  return (
    <Screen title={t("mutedGuestList.title")}>
      <QueryList
        query={mutesQuery}
        emptyState={
          <EmptyState
            image="allDone"
            title={t("mutedGuestList.emptyTitle")}
            message={t("mutedGuestList.emptyMessage")}
          />
        }
        renderItem={({ item }) => (
          <RestrictedUserRow
            user={item}
            actionTitle={t("mutedGuestList.unmute")}
            onPress={() =>
              unmuteUser({ id: hostelId, userId: item.id }).unwrap()
            }
          />
        )}
      />
    </Screen>
  );
};

export default MutedGuestListScreen;
