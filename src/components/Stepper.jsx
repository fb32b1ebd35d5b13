import { AccessibilityInfo, StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import AppText from "./AppText";
import IconButton from "./IconButton";
import Row from "./Row";

/** `label` names the quantity for screen readers. */
const Stepper = ({ label, value, min, max, onChange }) => {
  const { t } = useTranslation();

  function changeValue(newValue) {
    onChange(newValue);
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(String(newValue));
  }

  return (
    <Row gap="sm">
      <IconButton
        icon={Minus}
        label={t("common.decrease", { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <AppText variant="heading" align="center" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon={Plus}
        label={t("common.increase", { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  value: { minWidth: 28 },
});

export default Stepper;
