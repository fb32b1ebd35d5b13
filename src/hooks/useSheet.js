import { useState } from "react";

/** Returns the `sheet` prop of Sheet, ConfirmSheet and FormSheet. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
