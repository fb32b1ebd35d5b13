import Avatar from "@components/Avatar";
import Button from "@components/Button";
import ListRow from "@components/ListRow";

/** A blocked or muted user, with the button that lifts the restriction. */
const RestrictedUserRow = ({ user: { displayName }, actionTitle, onPress }) => (
  <ListRow
    leading={<Avatar name={displayName} />}
    title={displayName}
    trailing={
      <Button
        title={actionTitle}
        accessibilityLabel={`${actionTitle}: ${displayName}`}
        variant="secondary"
        isSmall
        requiresConnection
        onPress={onPress}
      />
    }
  />
);

export default RestrictedUserRow;
