import { StyleSheet } from "react-native";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSendSignInCodeMutation } from "@api";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import SubmitButton from "@components/form/SubmitButton";
import TextField from "@components/form/TextField";
import LogoMark from "@components/LogoMark";
import PageIntro from "@components/PageIntro";
import Row from "@components/Row";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import { useApiForm } from "@hooks/useApiForm";
import { validateEmailAddress } from "@utils/emailAddress";
import routeNames from "@utils/routeNames";
import AccountDeletionNotice from "./AccountDeletionNotice";
import LegalNotice from "./LegalNotice";
import PlatformSignInButtons from "./PlatformSignInButtons";

const EmailSignInScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const [sendSignInCode] = useSendSignInCodeMutation();

  const form = useApiForm({
    draftKey: "signInEmail",
    defaultValues: { email: "" },
    async onSubmit(values) {
      const email = values.email.trim();
      await sendSignInCode({ body: { email, locale: i18n.language } }).unwrap();
      navigation.navigate(routeNames.signInCode, { email });
    },
  });

  return (
    <Screen hasHeader={false}>
      <ScreenScrollView>
        <Row gap="sm" style={styles.logo}>
          <LogoMark />
          <AppText variant="title">{t("common.appName")}</AppText>
        </Row>
        <AccountDeletionNotice />
        <PageIntro title={t("signIn.title")} message={t("signIn.message")} />
        <FormProvider {...form}>
          <TextField
            name="email"
            label={t("signIn.email")}
            isRequired
            validate={validateEmailAddress}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
        </FormProvider>
        <SubmitButton form={form} title={t("signIn.sendCode")} />
        <PlatformSignInButtons />
        <LegalNotice />
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  logo: { marginVertical: spacing.lg },
});

export default EmailSignInScreen;
