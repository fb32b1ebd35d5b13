import { createContext } from "react";

/** Holds `scrollToView(view)` of the enclosing ScreenScrollView, or null outside one. */
const ScrollContext = createContext(null);

export default ScrollContext;
