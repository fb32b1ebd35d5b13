import { StyleSheet } from "react-native";
import { sizes, spacing } from "@assets/scales";
import AppText from "../AppText";
import Column from "../Column";
import Row from "../Row";
import BackButton from "./BackButton";

const MAX_TITLE_SCALE = 1.4;

const ScreenHeader = ({ title, overline, hasLargeTitle, actions }) => {
  if (hasLargeTitle) {
    return (
      <Row gap="sm" style={styles.header}>
        <Column isFlexible>
          {Boolean(overline) && (
            <AppText
              variant="small"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
            >
              {overline}
            </AppText>
          )}
          <AppText
            variant="display"
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </AppText>
        </Column>
        {actions}
      </Row>
    );
  }

  return (
    <Row gap="sm" style={styles.header}>
      <Row style={styles.side}>
        <BackButton />
      </Row>
      <Column isFlexible>
        {Boolean(title) && (
          <AppText
            variant="heading"
            role="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </AppText>
        )}
      </Column>
      <Row gap="sm" justify="flex-end" style={styles.side}>
        {actions}
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget },
});

export default ScreenHeader;
