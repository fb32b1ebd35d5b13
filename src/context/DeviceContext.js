import { createContext } from "react";

/** Holds the native capabilities. src/device/index.js defines their shape. */
const DeviceContext = createContext(null);

export default DeviceContext;
