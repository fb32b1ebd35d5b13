import { useContext, useEffect } from "react";
import { Image } from "react-native";
import { getContentImageUri } from "@components/ContentImage";
import ApiUrlContext from "@context/ApiUrlContext";
import { useIsOffline } from "@hooks/useIsOffline";
import { useLocalQuery } from "./useLocalQuery";

/** Keeps the tips, their list pictures and the hostel's profile on the phone, also when Local was never opened. */
const LocalPrefetch = () => {
  const apiUrl = useContext(ApiUrlContext);
  const isOffline = useIsOffline();
  const tips = useLocalQuery().currentData?.items;

  useEffect(() => {
    if (isOffline || !tips) {
      return;
    }
    const uris = tips
      .filter((tip) => tip.imageUrl)
      .map(({ imageUrl }) =>
        getContentImageUri({ apiUrl, imageUrl, size: "list" }),
      );
    // A failed download is repeated at the next reconnect.
    Promise.allSettled(uris.map((uri) => Image.prefetch(uri)));
  }, [apiUrl, isOffline, tips]);

  return null;
};

export default LocalPrefetch;
