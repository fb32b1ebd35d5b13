import { useTranslation } from "react-i18next";
import AppText from "../AppText";
import Column from "../Column";
import Icon from "../Icon";
import { useInputBoxStyles } from "../TextBox";
import Touchable from "../Touchable";

/** An input box that opens a picker. Without `valueText`, it asks for a choice. */
const PickerButton = ({ label, valueText, icon, isInvalid, onPress }) => {
  const { t } = useTranslation();
  const styles = useInputBoxStyles();
  const text = valueText || t("common.choose");

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[styles.box, styles.row, isInvalid && styles.invalid]}
    >
      <Column isFlexible>
        <AppText color={valueText ? "text" : "textSecondary"}>{text}</AppText>
      </Column>
      <Icon icon={icon} color="textSecondary" />
    </Touchable>
  );
};

export default PickerButton;
