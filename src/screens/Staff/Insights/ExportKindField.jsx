import { useTranslation } from "react-i18next";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import IdCard from "lucide-react-native/icons/id-card";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Smile from "lucide-react-native/icons/smile";
import Icon from "@components/Icon";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import { useFormField } from "@hooks/useFormField";

const KIND_ICONS = { orders: ReceiptText, feedback: Smile, check_ins: IdCard };

const ExportKindField = () => {
  const { t } = useTranslation();
  const { value, onChange } = useFormField({ name: "kind" });

  return (
    <RowGroup role="radiogroup" aria-label={t("dataExport.kind")}>
      {Object.entries(KIND_ICONS).map(([kind, icon]) => (
        <ListRow
          key={kind}
          role="radio"
          aria-checked={kind === value}
          leading={<IconTile icon={icon} />}
          title={t(`dataExport.kinds.${kind}`)}
          subtitle={t(`dataExport.descriptions.${kind}`)}
          trailing={
            kind === value ? (
              <Icon icon={CircleCheck} size={22} color="info" />
            ) : (
              <Icon
                icon={Circle}
                size={22}
                strokeWidth={1}
                color="textSecondary"
              />
            )
          }
          onPress={() => onChange(kind)}
        />
      ))}
    </RowGroup>
  );
};

export default ExportKindField;
