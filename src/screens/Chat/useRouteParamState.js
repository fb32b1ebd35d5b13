import { useEffect, useState } from "react";
import { useRoute } from "@react-navigation/native";

/** Returns `[value, setValue]` for a tab's segment or filter. Each navigation with the parameter `name` sets the value. */
export function useRouteParamState(name, defaultValue) {
  const { params } = useRoute();
  const [value, setValue] = useState(params?.[name] ?? defaultValue);

  useEffect(() => {
    if (params?.[name]) {
      setValue(params[name]);
    }
  }, [name, params]);

  return [value, setValue];
}
