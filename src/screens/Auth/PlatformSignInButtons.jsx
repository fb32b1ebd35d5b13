import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import Column from "@components/Column";
import Divider from "@components/Divider";
import Notice from "@components/Notice";
import { getErrorMessage } from "@utils/errorMessages";
import { PROVIDER_LOGOS } from "./ProviderLogos";
import { usePlatformSignIn } from "./usePlatformSignIn";

const PlatformSignInButtons = () => {
  const { t } = useTranslation();
  const { providers, pendingProvider, error, signInWithProvider } =
    usePlatformSignIn();
  if (providers.length === 0) {
    return null;
  }

  return (
    <>
      <Divider label={t("common.or")} />
      <Column gap="md">
        {error && <Notice tone="error" message={getErrorMessage(error)} />}
        {providers.map((provider) => (
          <Button
            key={provider}
            title={t(`signIn.providers.${provider}`)}
            icon={PROVIDER_LOGOS[provider]}
            variant="secondary"
            isDisabled={
              pendingProvider !== null && pendingProvider !== provider
            }
            requiresConnection
            onPress={() => signInWithProvider(provider)}
          />
        ))}
      </Column>
    </>
  );
};

export default PlatformSignInButtons;
