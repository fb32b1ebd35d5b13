import { StyleSheet } from "react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { sizes, spacing } from "@assets/scales";
import { useIsLargeText } from "@hooks/useIsLargeText";
import AppText from "./AppText";
import Column from "./Column";
import Icon from "./Icon";
import Row from "./Row";
import Touchable from "./Touchable";

/**
 * `leading` replaces `icon`, and the `badge` element replaces `value`. Those two move below the text when it is large.
 * A row with `onPress` ends in a chevron unless it has a `badge` or `trailing`, even as null.
 */
const ListRow = ({
  title,
  subtitle,
  value,
  badge,
  icon,
  leading,
  trailing,
  color = "text",
  onPress,
  ...touchableProps
}) => {
  const hasChevron = Boolean(onPress) && !badge && trailing === undefined;
  const isLargeText = useIsLargeText();
  const ending = hasChevron ? (
    <Icon icon={ChevronRight} size={18} color="textSecondary" />
  ) : (
    trailing
  );
  const status =
    badge ??
    (Boolean(value) && (
      <AppText
        variant="small"
        color="textSecondary"
        style={!isLargeText && styles.value}
      >
        {value}
      </AppText>
    ));

  const content = (
    <Row style={styles.row}>
      {leading ?? (icon && <Icon icon={icon} size={22} color={color} />)}
      <Column isFlexible>
        <AppText
          weight="medium"
          color={color}
          numberOfLines={isLargeText ? undefined : 2}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="small"
            color="textSecondary"
            numberOfLines={isLargeText ? undefined : 3}
          >
            {subtitle}
          </AppText>
        )}
        {isLargeText && <Column align="flex-start">{status}</Column>}
      </Column>
      {!isLargeText && status}
      {ending}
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
  value: { maxWidth: "40%", textAlign: "right" },
});

export default ListRow;
