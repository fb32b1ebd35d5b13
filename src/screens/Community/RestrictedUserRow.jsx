import { StyleSheet } from "react-native";
import { spacing } from "@assets/scales";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Button from "@components/Button";
import Row from "@components/Row";

/** A blocked or muted user, with the button that lifts the restriction. `detail` is an element under the name. */
const RestrictedUserRow = ({
  user: { displayName },
  detail,
  actionTitle,
  onPress,
}) => (
  <Row style={styles.row}>
    <Avatar name={displayName} />
    <ActionRow
      style={styles.content}
      action={
        <Button
          title={actionTitle}
          accessibilityLabel={`${actionTitle}: ${displayName}`}
          variant="secondary"
          isSmall
          requiresConnection
          onPress={onPress}
        />
      }
    >
      <AppText weight="medium" numberOfLines={2}>
        {displayName}
      </AppText>
      {detail}
    </ActionRow>
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  content: { flex: 1 },
});

export default RestrictedUserRow;
