import { useTranslation } from "react-i18next";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowUpFromLine from "lucide-react-native/icons/arrow-up-from-line";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";

const ICONS_BY_DIRECTION = {
  inbound: ArrowDownToLine,
  outbound: ArrowUpFromLine,
};

const PmsDirectionRow = ({ direction, onPress }) => {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<IconTile icon={ICONS_BY_DIRECTION[direction]} />}
      title={t(`pmsConnection.${direction}Title`)}
      subtitle={t(`pmsConnection.${direction}Message`)}
      onPress={onPress}
    />
  );
};

export default PmsDirectionRow;
