import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Column from "@components/Column";
import RowGroup from "@components/RowGroup";
import Sheet from "@components/sheets/Sheet";
import { showSuccessToast } from "@utils/toasts";
import ActionMenuItem from "./ActionMenuItem";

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
 * @property {boolean} [isAvailableOffline] Any other action is disabled without a connection.
 * @property {() => unknown} [run] The sheet closes when it resolves, and shows the error when it rejects.
 * @property {string} [successText]
 * @property {{ title: string, message: string }} [confirmation] Asked before `run`. Implies `isDestructive`.
 * @property {ActionMenu} [submenu]
 */

/** A submenu or confirmation replaces the sheet's content, because iOS cannot open a modal while another closes. */
const ActionMenuSheet = ({ menu, onClose }) => {
  const { t } = useTranslation();
  const [selectedAction, setSelectedAction] = useState({});
  const { confirmation, submenu } = selectedAction;
  const { title, message, actions } = confirmation ?? submenu ?? menu;

  async function performAction({ run, successText }) {
    await run();
    onClose();
    if (successText) {
      showSuccessToast(successText);
    }
  }

  const selectAction = (action) =>
    action.confirmation || action.submenu
      ? setSelectedAction(action)
      : performAction(action);

  return (
    <Sheet sheet={{ isOpen: true, close: onClose }} title={title}>
      {Boolean(message) && (
        <AppText
          color="textSecondary"
          numberOfLines={confirmation ? undefined : 4}
        >
          {message}
        </AppText>
      )}
      {confirmation ? (
        <Column gap="sm">
          <Button
            title={selectedAction.title}
            variant="destructive"
            requiresConnection
            onPress={() => performAction(selectedAction)}
          />
          <Button
            title={t("common.back")}
            variant="secondary"
            onPress={() => setSelectedAction({})}
          />
        </Column>
      ) : (
        <RowGroup>
          {actions.map((action) => (
            <ActionMenuItem
              key={action.title}
              action={action}
              onPress={() => selectAction(action)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
};

export default ActionMenuSheet;
