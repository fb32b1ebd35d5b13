import { useTranslation } from "react-i18next";
import Plus from "lucide-react-native/icons/plus";
import IconButton from "@components/IconButton";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";

/** A manager's list with a create button. `section` names its texts under `content`. Other props go to the QueryList. */
const ContentListScreen = ({
  section,
  emptyImage = "emptyOffers",
  onCreate,
  ...listProps
}) => {
  const { t } = useTranslation();
  const createTitle = t(`content.${section}.create`);

  return (
    <Screen
      title={t(`content.${section}.title`)}
      headerActions={
        <IconButton
          icon={Plus}
          label={createTitle}
          variant="primary"
          onPress={onCreate}
        />
      }
    >
      <QueryList
        emptyState={
          <EmptyState
            image={emptyImage}
            title={t(`content.${section}.emptyTitle`)}
            message={t(`content.${section}.description`)}
            action={{ title: t("content.createFirst"), onPress: onCreate }}
          />
        }
        {...listProps}
      />
    </Screen>
  );
};

export default ContentListScreen;
