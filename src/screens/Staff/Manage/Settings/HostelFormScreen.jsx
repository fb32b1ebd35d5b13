import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useNavigation, useRoute } from "@react-navigation/native";
import identity from "lodash/identity";
import isEqual from "lodash/isEqual";
import { useGetHostelSettingsQuery, useUpdateHostelMutation } from "@api";
import FormScreen from "@components/form/FormScreen";
import Notice from "@components/Notice";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import DetailSkeleton from "@components/states/DetailSkeleton";
import QueryContent, { getVisibleData } from "@components/states/QueryContent";
import TextButton from "@components/TextButton";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import { showSuccessToast } from "@utils/toasts";

const HostelForm = ({
  title,
  hostelId,
  savedValues,
  buildChanges,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [updateHostel] = useUpdateHostelMutation();

  const form = useApiForm({
    draftKey: `${route.name}:${hostelId}`,
    defaultValues: savedValues,
    async onSubmit(values) {
      await updateHostel({ id: hostelId, body: buildChanges(values) }).unwrap();
      showSuccessToast(t("common.saved"));
      navigation.goBack();
    },
  });
  // Without a notice, a restored draft would look like the saved profile.
  const [isDraftRestored, setIsDraftRestored] = useState(
    () => !isEqual(form.getValues(), savedValues),
  );

  function discardDraft() {
    form.reset(savedValues);
    form.clearDraft();
    setIsDraftRestored(false);
  }

  return (
    <FormScreen form={form} title={title} submitTitle={t("common.save")}>
      {isDraftRestored && (
        <Notice
          tone="warning"
          message={t("settings.unsavedChanges")}
          action={
            <TextButton
              title={t("settings.discard")}
              color="warning"
              onPress={discardDraft}
            />
          }
        />
      )}
      {children}
    </FormScreen>
  );
};

/**
 * Loads the hostel's settings and edits a part of them.
 * @param {(hostel: object) => object} props.selectValues Returns the form's values.
 * @param {(values: object, hostel: object) => object} [props.buildChanges] Returns the request body.
 * @param {(hostel: object) => React.ReactNode} props.children Returns the fields.
 */
const HostelFormScreen = ({
  title,
  selectValues,
  buildChanges = identity,
  children,
}) => {
  const settingsQuery = useGetHostelSettingsQuery({
    id: useCurrentHostel().id,
  });
  const hostel = getVisibleData(settingsQuery);

  if (!hostel) {
    return (
      <Screen title={title}>
        <ScreenScrollView>
          <QueryContent query={settingsQuery} skeleton={<DetailSkeleton />} />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <HostelForm
      title={title}
      hostelId={hostel.id}
      savedValues={selectValues(hostel)}
      buildChanges={(values) => buildChanges(values, hostel)}
    >
      {children(hostel)}
    </HostelForm>
  );
};

export default HostelFormScreen;
