import { useTranslation } from "react-i18next";
import UserPlus from "lucide-react-native/icons/user-plus";
import { api } from "@api";
import Button from "@components/Button";
import Screen from "@components/screen/Screen";
import QueryList from "@components/states/QueryList";
import { useCurrentHostel } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import routeNames from "@utils/routeNames";
import PendingInvites from "./PendingInvites";
import TeamMemberRow from "./TeamMemberRow";

const TeamScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const membersQuery = usePagedQuery(api.endpoints.listTeamMembersPages, {
    hostelId: useCurrentHostel().id,
  });

  return (
    <Screen
      title={t("team.title")}
      footer={
        <Button
          title={t("team.invite")}
          icon={UserPlus}
          onPress={() => navigation.navigate(routeNames.newInvite)}
        />
      }
    >
      <QueryList
        query={membersQuery}
        keyExtractor={(member) => member.userId}
        // The key stops FlashList from reusing a row, with its open sheet, for another member.
        renderItem={({ item }) => (
          <TeamMemberRow key={item.userId} member={item} />
        )}
        ListFooterComponent={PendingInvites}
      />
    </Screen>
  );
};

export default TeamScreen;
