import { useTranslation } from "react-i18next";
import VolumeX from "lucide-react-native/icons/volume-x";
import { api, useUnmuteUserMutation } from "@api";
import IconText from "@components/IconText";
import Notice from "@components/Notice";
import RowGroup from "@components/RowGroup";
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
  const hasMutedGuests = mutesQuery.currentData?.items.length > 0;

  return (
    <Screen title={t("mutedGuestList.title")}>
      <QueryList
        query={mutesQuery}
        separator="gap"
        header={
          hasMutedGuests && <Notice message={t("mutedGuestList.explanation")} />
        }
        emptyState={
          <EmptyState
            image="allDone"
            title={t("mutedGuestList.emptyTitle")}
            message={t("mutedGuestList.emptyMessage")}
          />
        }
        renderItem={({ item }) => (
          <RowGroup>
            <RestrictedUserRow
              user={item}
              detail={
                <IconText
                  icon={VolumeX}
                  text={t("mutedGuestList.cannotPost")}
                />
              }
              actionTitle={t("mutedGuestList.unmute")}
              onPress={() =>
                unmuteUser({ id: hostelId, userId: item.id }).unwrap()
              }
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
};

export default MutedGuestListScreen;
