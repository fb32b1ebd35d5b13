import { useTranslation } from "react-i18next";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import IconText from "@components/IconText";
import TipRow, { TipListSkeleton } from "@screens/common/Tips/TipRow";
import { useTipsQuery } from "@screens/common/Tips/useTipsQuery";
import { getPosition } from "@utils/positions";
import routeNames from "@utils/routeNames";
import ContentListScreen from "../Content/ContentListScreen";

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
          <IconText icon={MapPinOff} text={t("tip.noPosition")} />
        )
      }
      onPress={() => openEditor(tip)}
    />
  );

  return (
    <ContentListScreen
      section="tips"
      emptyImage="emptyTips"
      query={tipsQuery}
      separator="gap"
      skeleton={<TipListSkeleton />}
      onCreate={openEditor}
      renderItem={renderTip}
    />
  );
};

export default ManagedTipListScreen;
