import { useTranslation } from "react-i18next";
import { useListBlockedUsersQuery, useUnblockUserMutation } from "@api";
import AppText from "@components/AppText";
import Notice from "@components/Notice";
import RowGroup from "@components/RowGroup";
import RowListSkeleton from "@components/states/RowListSkeleton";
import TextButton from "@components/TextButton";
import RestrictedUserRow from "./RestrictedUserRow";

// The server's limit on blocks, so one page holds them all.
const MAX_BLOCK_COUNT = 200;

const BlockedUserList = () => {
  const { t } = useTranslation();
  const blocksQuery = useListBlockedUsersQuery({ limit: MAX_BLOCK_COUNT });
  const [unblockUser] = useUnblockUserMutation();
  const users = blocksQuery.currentData?.items;

  if (!users && blocksQuery.isError) {
    return (
      <Notice
        tone="neutral"
        message={t("states.errorTitle")}
        action={
          <TextButton title={t("common.retry")} onPress={blocksQuery.refetch} />
        }
      />
    );
  }
  if (!users) {
    return <RowListSkeleton rowCount={1} />;
  }
  if (users.length === 0) {
    return <AppText color="textSecondary">{t("moderation.noBlocks")}</AppText>;
  }

  return (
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
  );
};

export default BlockedUserList;
