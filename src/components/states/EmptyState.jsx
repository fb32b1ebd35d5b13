import { StyleSheet } from "react-native";
import { spacing } from "@assets/scales";
import { useIsLargeText } from "@hooks/useIsLargeText";
import AppText from "../AppText";
import Button from "../Button";
import Column from "../Column";
import Illustration from "../Illustration";

/** `image` is an Illustration name. `action` holds the Button props of the next step. */
const EmptyState = ({ image, title, message, action }) => {
  // Large text would otherwise push the button off the screen.
  const isCondensed = useIsLargeText() && Boolean(action);

  return (
    <Column
      gap="lg"
      align="center"
      style={[styles.container, isCondensed && styles.condensed]}
    >
      {!isCondensed && <Illustration name={image} />}
      <Column gap="sm" style={styles.text}>
        <AppText variant="title" role="heading" aria-level={2} align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    paddingVertical: spacing.xxl,
  },
  condensed: { paddingVertical: spacing.sm },
  text: { width: "100%", maxWidth: 300 },
});

export default EmptyState;
