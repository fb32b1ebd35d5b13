import { ActivityIndicator, StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useGetMeQuery } from "@api";
import AppText from "@components/AppText";
import Column from "@components/Column";
import LogoMark from "@components/LogoMark";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import QueryContent from "@components/states/QueryContent";
import TextButton from "@components/TextButton";
import { useTheme } from "@hooks/useTheme";
import { signOut } from "@redux/signOut";

// The account decides which screen follows, so no skeleton could have its shape.
const SignInProgress = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Column gap="xl" align="center">
      <LogoMark size={72} />
      <AppText variant="title" align="center">
        {t("accountLoading.title")}
      </AppText>
      <ActivityIndicator aria-hidden color={colors.info} />
    </Column>
  );
};

/** Shown while there is a session but no cached account. */
const AccountLoadingScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const meQuery = useGetMeQuery();

  return (
    <Screen
      hasHeader={false}
      footer={
        meQuery.isError && (
          <TextButton
            title={t("profile.signOut")}
            onPress={() => dispatch(signOut())}
          />
        )
      }
    >
      <ScreenScrollView contentStyle={styles.content}>
        <QueryContent query={meQuery} skeleton={<SignInProgress />}>
          {() => null}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
});

export default AccountLoadingScreen;
