import { useTranslation } from "react-i18next";
import Sheet from "@components/sheets/Sheet";
import TipRow from "@screens/common/Tips/TipRow";

/** Lists tips that are too close together for any zoom to separate their pins. */
const TipClusterSheet = ({ sheet, tips, onSelect }) => {
  const { t } = useTranslation();

  function selectTip(tip) {
    sheet.close();
    onSelect(tip.id);
  }

  return (
    <Sheet sheet={sheet} title={t("map.cluster", { count: tips.length })}>
      {tips.map((tip) => (
        <TipRow key={tip.id} tip={tip} onPress={() => selectTip(tip)} />
      ))}
    </Sheet>
  );
};

export default TipClusterSheet;
