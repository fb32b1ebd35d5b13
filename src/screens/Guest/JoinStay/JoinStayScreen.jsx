import { useEffect, useEffectEvent } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import House from "lucide-react-native/icons/house";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useGetHostelSummaryQuery } from "@api";
import Button from "@components/Button";
import Divider from "@components/Divider";
import TextField from "@components/form/TextField";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import Notice from "@components/Notice";
import PageIntro from "@components/PageIntro";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import SectionHeader from "@components/SectionHeader";
import TextButton from "@components/TextButton";
import { useCurrentHostel } from "@hooks/useAccount";
import { useDraftForm } from "@hooks/useDraftForm";
import AvatarButton from "@screens/common/AvatarButton";
import routeNames from "@utils/routeNames";
import JoinErrorNotice from "./JoinErrorNotice";
import { useJoinStay } from "./useJoinStay";

const HostelChoice = ({ hostels, onSelect }) => {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t("joinStay.whichHostel")} />
      <RowGroup>
        {hostels.map(({ id, name }) => (
          <ListRow
            key={id}
            icon={House}
            title={name}
            onPress={() => onSelect(id)}
          />
        ))}
      </RowGroup>
    </>
  );
};

/** A scanned code or a link passes `joinToken`, which joins at once, or `hostelId`, which selects the hostel. */
const JoinStayScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { joinToken, hostelId } = route.params ?? {};
  const hasTabs = Boolean(useCurrentHostel());
  const { currentData: selectedHostel } = useGetHostelSummaryQuery(
    { id: hostelId },
    { skip: !hostelId },
  );
  const form = useDraftForm({
    draftKey: "joinStay",
    defaultValues: { reference: "", surname: "" },
  });
  const { joinStay, isJoining, error, lockSeconds } = useJoinStay({
    onJoined: form.clearDraft,
  });

  const submitForHostel = (id) =>
    form.handleSubmit((values) => joinStay({ ...values, hostelId: id }))();
  const submitForm = () => submitForHostel(selectedHostel?.id);

  const joinWithToken = useEffectEvent(() => {
    navigation.setParams({ joinToken: undefined });
    joinStay({ joinToken });
  });
  useEffect(() => {
    if (joinToken) {
      joinWithToken();
    }
  }, [joinToken]);

  return (
    <Screen headerActions={!hasTabs && <AvatarButton />}>
      <ScreenScrollView>
        <PageIntro
          title={t("joinStay.title")}
          message={t("joinStay.message")}
        />
        {selectedHostel && (
          <Notice
            icon={House}
            title={selectedHostel.name}
            action={
              <TextButton
                title={t("common.change")}
                onPress={() => navigation.setParams({ hostelId: undefined })}
              />
            }
          />
        )}
        <JoinErrorNotice error={error} lockSeconds={lockSeconds} />

        <FormProvider {...form}>
          <TextField
            name="reference"
            label={t("joinStay.reference")}
            isRequired
            maxLength={100}
            autoCapitalize="characters"
            autoCorrect={false}
            nextFieldName="surname"
          />
          <TextField
            name="surname"
            label={t("joinStay.surname")}
            isRequired
            maxLength={200}
            autoComplete="family-name"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
        </FormProvider>
        {error?.code === "HOSTEL_AMBIGUOUS" && (
          <HostelChoice
            hostels={error.details.hostels}
            onSelect={submitForHostel}
          />
        )}
        <Button
          title={t("joinStay.submit")}
          isLoading={isJoining}
          isDisabled={lockSeconds > 0}
          requiresConnection
          onPress={submitForm}
        />

        <Divider label={t("common.or")} />
        <RowGroup tone="info">
          <ListRow
            leading={<IconTile icon={ScanLine} tone="accent" />}
            title={t("joinStay.scan")}
            subtitle={t("joinStay.scanHint")}
            onPress={() => navigation.navigate(routeNames.joinQrScanner)}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
};

export default JoinStayScreen;
