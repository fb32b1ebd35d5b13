import { useState } from "react";
import { Keyboard } from "react-native";

/** Returns the `sheet` prop of Sheet, ConfirmSheet and FormSheet. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);

  function open() {
    // iOS would otherwise refocus the earlier field when the sheet closes.
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return { isOpen, open, close: () => setIsOpen(false) };
}
