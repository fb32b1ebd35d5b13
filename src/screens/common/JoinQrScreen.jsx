import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import ShareIcon from "lucide-react-native/icons/share";
import Timer from "lucide-react-native/icons/timer";
import { useCreateJoinTokenMutation } from "@api";
import Button from "@components/Button";
import Card from "@components/Card";
import IconText from "@components/IconText";
import PageIntro from "@components/PageIntro";
import QrCode from "@components/QrCode";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import QueryContent from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import { useDevice } from "@hooks/useDevice";

// Half of a token's lifetime, so the code on screen never expires.
const RENEWAL_INTERVAL_MS = 5 * 60 * 1000;

/** Shows a booking's join code, for a guest's companion or at the desk. */
const JoinQrScreen = ({ route }) => {
  const { t } = useTranslation();
  const { shareSheet } = useDevice();
  const { bookingId, reference } = route.params;
  const [createJoinToken, { data: joinToken, error, isError }] =
    useCreateJoinTokenMutation();
  const renewToken = useCallback(
    () => createJoinToken({ id: bookingId }),
    [bookingId, createJoinToken],
  );

  useEffect(() => {
    renewToken();
    const interval = setInterval(renewToken, RENEWAL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [renewToken]);

  const shareLink = () =>
    shareSheet.shareText(t("joinQr.shareMessage", { url: joinToken.url }));

  return (
    <Screen
      footer={
        <Button
          title={t("joinQr.share")}
          icon={ShareIcon}
          variant="secondary"
          isDisabled={!joinToken}
          onPress={shareLink}
        />
      }
    >
      <ScreenScrollView>
        {!isError && (
          <PageIntro
            title={t("joinQr.title")}
            message={t("joinQr.message", { reference })}
            align="center"
          />
        )}
        <QueryContent
          query={{
            currentData: joinToken,
            error,
            isError,
            refetch: renewToken,
          }}
          skeleton={<Skeleton height={286} />}
        >
          {() => (
            <>
              <Card tone="accent">
                <QrCode
                  value={joinToken.url}
                  label={t("joinQr.qrLabel")}
                  size={220}
                />
              </Card>
              <IconText
                icon={Timer}
                text={t("joinQr.validity")}
                justify="center"
              />
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default JoinQrScreen;
