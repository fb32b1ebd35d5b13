import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useGetMeQuery } from "@api";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import DetailSkeleton from "@components/states/DetailSkeleton";
import QueryContent from "@components/states/QueryContent";
import TextButton from "@components/TextButton";
import { signOut } from "@redux/signOut";

/** Shown while there is a session but no cached account. */
const AccountLoadingScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const meQuery = useGetMeQuery();

  return (
    <Screen
      footer={
        meQuery.isError && (
          <TextButton
            title={t("profile.signOut")}
            onPress={() => dispatch(signOut())}
          />
        )
      }
    >
      <ScreenScrollView>
        <QueryContent query={meQuery} skeleton={<DetailSkeleton />}>
          {() => null}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default AccountLoadingScreen;
