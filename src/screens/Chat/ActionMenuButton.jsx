import Ellipsis from "lucide-react-native/icons/ellipsis";
import IconButton from "@components/IconButton";
import { useSheet } from "@hooks/useSheet";
import ActionMenuSheet from "./ActionMenuSheet";

/** Opens `menu` in an ActionMenuSheet. Renders nothing for a menu without actions. */
const ActionMenuButton = ({ menu, ...buttonProps }) => {
  const sheet = useSheet();
  if (menu.actions.length === 0) {
    return null;
  }

  return (
    <>
      <IconButton icon={Ellipsis} onPress={sheet.open} {...buttonProps} />
      {sheet.isOpen && <ActionMenuSheet menu={menu} onClose={sheet.close} />}
    </>
  );
};

export default ActionMenuButton;
