import { StyleSheet } from "react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { sizes, spacing } from "@assets/scales";
import AppText from "./AppText";
import Column from "./Column";
import Icon from "./Icon";
import Row from "./Row";
import Touchable from "./Touchable";

/** `leading` replaces `icon`. A row with `onPress` ends in a chevron unless `trailing` is given, even as null. */
const ListRow = ({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color = "text",
  onPress,
  ...touchableProps
}) => {
  const hasChevron = Boolean(onPress) && trailing === undefined;

  const content = (
    <Row style={styles.row}>
      {leading ?? (icon && <Icon icon={icon} size={22} color={color} />)}
      <Column isFlexible>
        <AppText weight="medium" color={color} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {Boolean(value) && (
        <AppText
          variant="small"
          color="textSecondary"
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {hasChevron ? (
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      ) : (
        trailing
      )}
    </Row>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable onPress={() => onPress()} {...touchableProps}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, paddingVertical: spacing.md },
  value: { maxWidth: "40%" },
});

export default ListRow;
