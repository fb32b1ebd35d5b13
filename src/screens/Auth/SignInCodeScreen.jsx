import { useState } from "react";
import { Trans, useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { useSendSignInCodeMutation, useVerifySignInCodeMutation } from "@api";
import AppText from "@components/AppText";
import FormScreen from "@components/form/FormScreen";
import Notice from "@components/Notice";
import PageIntro from "@components/PageIntro";
import Row from "@components/Row";
import TextButton from "@components/TextButton";
import { useApiForm } from "@hooks/useApiForm";
import { useCountdown } from "@hooks/useCurrentTime";
import { signedIn } from "@redux/slices/sessionSlice";
import { formatCountdown } from "@utils/dates";
import { showSuccessToast } from "@utils/toasts";
import CodeField, { CODE_LENGTH } from "./CodeField";

const RESEND_DELAY_MS = 30_000;

const SignInCodeScreen = ({ navigation, route }) => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  // `linkToken` links a platform identity whose provider does not vouch for the address.
  const { email, linkToken } = route.params;
  const [sendSignInCode] = useSendSignInCodeMutation();
  const [verifySignInCode] = useVerifySignInCodeMutation();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const secondsUntilResend = useCountdown(sentAtMs + RESEND_DELAY_MS);

  const form = useApiForm({
    defaultValues: { code: "" },
    async onSubmit({ code }) {
      const session = await verifySignInCode({
        body: { email, code, linkToken, locale: i18n.language },
      }).unwrap();
      dispatch(signedIn(session));
    },
  });

  async function resendCode() {
    await sendSignInCode({ body: { email, locale: i18n.language } }).unwrap();
    setSentAtMs(Date.now());
    form.reset();
    showSuccessToast(t("signInCode.resent"));
  }

  return (
    <FormScreen form={form} submitTitle={t("signInCode.submit")}>
      <PageIntro
        title={t("signInCode.title")}
        message={
          <Trans
            t={t}
            i18nKey="signInCode.message"
            components={{ email: <AppText weight="medium">{email}</AppText> }}
          />
        }
      />
      <CodeField
        name="code"
        label={t("signInCode.label")}
        validate={(code) =>
          code.length === CODE_LENGTH || t("signInCode.incomplete")
        }
        onComplete={form.submit}
      />
      <Row justify="space-between" style={styles.actions}>
        {secondsUntilResend > 0 ? (
          <AppText color="textSecondary">
            {t("signInCode.resendIn", {
              countdown: formatCountdown(secondsUntilResend),
            })}
          </AppText>
        ) : (
          <TextButton
            title={t("signInCode.resend")}
            requiresConnection
            onPress={resendCode}
          />
        )}
        <TextButton
          title={t("signInCode.changeEmail")}
          onPress={navigation.goBack}
        />
      </Row>
      {Boolean(linkToken) && <Notice message={t("signInCode.linkNotice")} />}
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  actions: { flexWrap: "wrap", rowGap: 0 },
});

export default SignInCodeScreen;
