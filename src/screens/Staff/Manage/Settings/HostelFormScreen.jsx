import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useNavigation, useRoute } from "@react-navigation/native";
import identity from "lodash/identity";
import times from "lodash/times";
import { useGetHostelSettingsQuery, useUpdateHostelMutation } from "@api";
import { radii, sizes } from "@assets/scales";
import Column from "@components/Column";
import FormScreen from "@components/form/FormScreen";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import QueryContent, { getVisibleData } from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import RestoredDraftNotice from "@screens/common/RestoredDraftNotice";
import { pickChangedFields } from "@utils/changedFields";
import { showSuccessToast } from "@utils/toasts";

const FieldListSkeleton = () => (
  <Column gap="xl">
    {times(4, (index) => (
      <Column key={index} gap="sm">
        <Skeleton width="35%" height={14} />
        <Skeleton height={sizes.input} radius={radii.input} />
      </Column>
    ))}
  </Column>
);

const HostelForm = ({
  title,
  hostel,
  selectValues,
  buildChanges,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [updateHostel] = useUpdateHostelMutation();

  // A refetch must not turn a colleague's edit into a difference that this form then reverts.
  const [savedValues] = useState(() => selectValues(hostel));

  const form = useApiForm({
    draftKey: `${route.name}:${hostel.id}`,
    defaultValues: savedValues,
    async onSubmit(values) {
      const body = pickChangedFields(
        buildChanges(values, hostel),
        buildChanges(savedValues, hostel),
      );
      await updateHostel({ id: hostel.id, body }).unwrap();
      showSuccessToast(t("common.saved"));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={title} submitTitle={t("common.save")}>
      <RestoredDraftNotice form={form} savedValues={savedValues} />
      {children}
    </FormScreen>
  );
};

/**
 * Loads the hostel's settings and edits a part of them.
 * @param {(hostel: object) => object} props.selectValues Returns the form's values.
 * @param {(values: object, hostel: object) => object} [props.buildChanges] Converts them to the fields of the request.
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
          <QueryContent
            query={settingsQuery}
            skeleton={<FieldListSkeleton />}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <HostelForm
      title={title}
      hostel={hostel}
      selectValues={selectValues}
      buildChanges={buildChanges}
    >
      {children(hostel)}
    </HostelForm>
  );
};

export default HostelFormScreen;
