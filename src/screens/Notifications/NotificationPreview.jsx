import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import colorSchemes from "@assets/colors";
import { radii, sizes, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Column from "@components/Column";
import LogoMark from "@components/LogoMark";
import Row from "@components/Row";
import { createThemedStyles } from "@hooks/useTheme";

const GradientBackground = () => {
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colorSchemes.light.info} />
            <Stop offset="1" stopColor={colorSchemes.light.offlineBanner} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const PreviewText = (textProps) => (
  <AppText variant="small" maxFontSizeMultiplier={1.4} {...textProps} />
);

/** Draws `notifications`, each `{ title, body, time }`, as on a lock screen, below an optional `header`. */
const NotificationPreview = ({ notifications, header, style }) => {
  const styles = useStyles();

  return (
    <Column gap="sm" style={[styles.container, style]}>
      <GradientBackground />
      {header}
      {notifications.map(({ title, body, time }, index) => (
        <Row key={index} accessible style={styles.notification}>
          <LogoMark size={sizes.smallButton} />
          <Column isFlexible>
            <Row gap="sm" style={styles.titleRow}>
              <PreviewText weight="bold" style={styles.title}>
                {title}
              </PreviewText>
              <PreviewText color="textSecondary">{time}</PreviewText>
            </Row>
            <PreviewText>{body}</PreviewText>
          </Column>
        </Row>
      ))}
    </Column>
  );
};

const useStyles = createThemedStyles((colors) => ({
  container: {
    justifyContent: "center",
    overflow: "hidden",
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  notification: {
    alignItems: "flex-start",
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  titleRow: { alignItems: "flex-start" },
  title: { flex: 1 },
}));

export default NotificationPreview;
