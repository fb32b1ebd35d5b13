import { useEffect, useState } from "react";
import { useRoute } from "@react-navigation/native";

/** Returns `[segment, setSegment]` for a tab. Each navigation with a `segment` parameter selects that segment. */
export function useSegment(defaultSegment) {
  const { params } = useRoute();
  const [segment, setSegment] = useState(params?.segment ?? defaultSegment);

  useEffect(() => {
    if (params?.segment) {
      setSegment(params.segment);
    }
  }, [params]);

  return [segment, setSegment];
}
