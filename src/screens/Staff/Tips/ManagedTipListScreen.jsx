import { useTranslation } from "react-i18next";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Plus from "lucide-react-native/icons/plus";
import IconButton from "@components/IconButton";
import IconText from "@components/IconText";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { getPosition } from "@utils/positions";
import routeNames from "@utils/routeNames";
import TipRow, { TipListSkeleton } from "../../common/Tips/TipRow";
import { useTipsQuery } from "../../common/Tips/useTipsQuery";

const ManagedTipListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const tipsQuery = useTipsQuery();

  const openEditor = (tip) =>
    navigation.navigate(routeNames.tipEditor, { tip });

  const renderTip = ({ item: tip }) => (
    <TipRow
      tip={tip}
      detail={
        !getPosition(tip) && (
          <IconText icon={MapPinOff} text={t("managedTips.noPosition")} />
        )
      }
      onPress={() => openEditor(tip)}
    />
  );

  return (
    <Screen
      title={t("managedTips.title")}
      headerActions={
        <IconButton
          icon={Plus}
          label={t("tipEditor.newTitle")}
          variant="primary"
          onPress={openEditor}
        />
      }
    >
      <QueryList
        query={tipsQuery}
        separator="gap"
        skeleton={<TipListSkeleton />}
        emptyState={
          <EmptyState
            image="emptyTips"
            title={t("local.emptyTitle")}
            message={t("managedTips.emptyMessage")}
            action={{ title: t("managedTips.addFirst"), onPress: openEditor }}
          />
        }
        renderItem={renderTip}
      />
    </Screen>
  );
};

export default ManagedTipListScreen;
