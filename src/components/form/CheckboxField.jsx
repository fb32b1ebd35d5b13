import { View } from "react-native";
import Check from "lucide-react-native/icons/check";
import { sizes, spacing } from "@assets/scales";
import { useFormField } from "@hooks/useFormField";
import { createThemedStyles } from "@hooks/useTheme";
import AppText from "../AppText";
import Icon from "../Icon";
import Row from "../Row";
import Touchable from "../Touchable";
import FieldFrame from "./FieldFrame";

/** `trailing` is a separate control after the label, such as a link to the terms. */
const CheckboxField = ({ name, label, validate, trailing }) => {
  const styles = useStyles();
  const field = useFormField({ name, validate });

  return (
    <FieldFrame field={field}>
      <Row>
        <Touchable
          role="checkbox"
          aria-checked={field.value}
          onPress={() => field.onChange(!field.value)}
          style={styles.touchTarget}
        >
          <View style={[styles.box, field.value && styles.checkedBox]}>
            {field.value && <Icon icon={Check} size={16} color="onPrimary" />}
          </View>
          <AppText style={styles.label}>{label}</AppText>
        </Touchable>
        {trailing}
      </Row>
    </FieldFrame>
  );
};

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
}));

export default CheckboxField;
