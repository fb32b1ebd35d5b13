import { useTranslation } from "react-i18next";
import { useListBlockedUsersQuery, useUnblockUserMutation } from "@api";
import AppText from "@components/AppText";
import RowGroup from "@components/RowGroup";
import QueryContent from "@components/states/QueryContent";
import RowListSkeleton from "@components/states/RowListSkeleton";
import RestrictedUserRow from "./RestrictedUserRow";

// The server's limit on blocks, so one page holds them all.
const MAX_BLOCK_COUNT = 200;

const BlockedUserList = () => {
  const { t } = useTranslation();
  const blocksQuery = useListBlockedUsersQuery({ limit: MAX_BLOCK_COUNT });
  const [unblockUser] = useUnblockUserMutation();

  return (
    <QueryContent
      query={blocksQuery}
      skeleton={<RowListSkeleton rowCount={1} />}
      isCompact
    >
      {({ items: users }) =>
        users.length === 0 ? (
          <AppText color="textSecondary">{t("moderation.noBlocks")}</AppText>
        ) : (
          <RowGroup>
            {users.map((user) => (
              <RestrictedUserRow
                key={user.id}
                user={user}
                actionTitle={t("moderation.unblock")}
                onPress={() => unblockUser({ id: user.id }).unwrap()}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryContent>
  );
};

export default BlockedUserList;
