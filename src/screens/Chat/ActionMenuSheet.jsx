import { useState } from "react";
import { ActivityIndicator } from "react-native";
import AppText from "@components/AppText";
import ListRow from "@components/ListRow";
import Notice from "@components/Notice";
import RowGroup from "@components/RowGroup";
import Sheet from "@components/sheets/Sheet";
import { useAsyncAction } from "@hooks/useAsyncAction";
import { useTheme } from "@hooks/useTheme";
import { getErrorMessage } from "@utils/errorMessages";
import { showSuccessToast } from "@utils/toasts";

/**
 * @typedef {object} ActionMenu
 * @property {string} title
 * @property {string} [message]
 * @property {MenuAction[]} actions
 *
 * @typedef {object} MenuAction Has either `run` or `submenu`.
 * @property {string} title
 * @property {object} [icon]
 * @property {boolean} [isDestructive]
 * @property {() => unknown} [run] The sheet closes when it resolves, and shows the error when it rejects.
 * @property {string} [successText]
 * @property {ActionMenu} [submenu]
 */

const ActionRow = ({
  action: { title, icon, isDestructive },
  onPress,
  onError,
}) => {
  const { colors } = useTheme();
  const { runAction, isPending } = useAsyncAction(onPress, onError);

  return (
    <ListRow
      title={title}
      icon={icon}
      color={isDestructive ? "error" : "text"}
      trailing={
        isPending && (
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
        )
      }
      aria-busy={isPending}
      onPress={runAction}
    />
  );
};

/** A submenu replaces the content of the same sheet, because iOS cannot open a modal while another closes. */
const ActionMenuSheet = ({ menu, onClose }) => {
  const [submenu, setSubmenu] = useState(null);
  const [error, setError] = useState(null);
  const { title, message, actions } = submenu ?? menu;

  async function performAction({ run, successText }) {
    await run();
    onClose();
    if (successText) {
      showSuccessToast(successText);
    }
  }

  return (
    <Sheet sheet={{ isOpen: true, close: onClose }} title={title}>
      {Boolean(message) && (
        <AppText color="textSecondary" numberOfLines={6}>
          {message}
        </AppText>
      )}
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <RowGroup>
        {actions.map((action) => (
          <ActionRow
            key={action.title}
            action={action}
            onPress={() =>
              action.submenu
                ? setSubmenu(action.submenu)
                : performAction(action)
            }
            onError={setError}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};

export default ActionMenuSheet;
