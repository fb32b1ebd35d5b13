import { createContext } from "react";

const ApiUrlContext = createContext(null);

export default ApiUrlContext;
