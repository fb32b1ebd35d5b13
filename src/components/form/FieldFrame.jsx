import { StyleSheet, View } from "react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useAnnouncement } from "@hooks/useAnnouncement";
import AppText from "../AppText";
import IconText from "../IconText";
import Row from "../Row";

/** A field's label, `hint` beside the label, `description` and error. `field` comes from useFormField. */
const FieldFrame = ({ field, label, hint, description, style, children }) => {
  useAnnouncement(
    field.errorMessage &&
      [label, field.errorMessage].filter(Boolean).join(": "),
  );

  return (
    <View
      ref={field.frameRef}
      collapsable={false}
      style={[styles.frame, style]}
    >
      {Boolean(label) && (
        <Row justify="space-between" style={styles.labelRow}>
          <AppText variant="small" weight="medium" style={styles.label}>
            {label}
          </AppText>
          {Boolean(hint) && (
            <AppText variant="small" color="textSecondary">
              {hint}
            </AppText>
          )}
        </Row>
      )}
      {children}
      {Boolean(field.errorMessage) && (
        <View role="alert">
          <IconText
            icon={CircleAlert}
            text={field.errorMessage}
            color="error"
          />
        </View>
      )}
      {Boolean(description) && (
        <AppText variant="small" color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labelRow: { flexWrap: "wrap", rowGap: 0 },
  label: { flexShrink: 1 },
});

export default FieldFrame;
