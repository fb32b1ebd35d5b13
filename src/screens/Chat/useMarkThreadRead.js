import { useEffect, useMemo } from "react";
import { useSelector } from "react-redux";
import { useIsFocused } from "@react-navigation/native";
import throttle from "lodash/throttle";
import { api, useMarkThreadReadMutation } from "@api";
import { useIsOffline } from "@hooks/useIsOffline";

const RECEIPT_INTERVAL_MS = 2000;

const selectIsAppActive = (state) => state[api.reducerPath].config.focused;

/** Reports `latestSequence` as read while the thread is on screen. A busy thread makes one request per interval. */
export function useMarkThreadRead(threadId, latestSequence) {
  const [markThreadRead] = useMarkThreadReadMutation();
  const isFocused = useIsFocused();
  const isAppActive = useSelector(selectIsAppActive);
  const isOffline = useIsOffline();
  const isReading = isFocused && isAppActive && !isOffline;

  const sendReceipt = useMemo(
    () =>
      throttle(
        (lastReadSequence) =>
          markThreadRead({ id: threadId, body: { lastReadSequence } }),
        RECEIPT_INTERVAL_MS,
      ),
    [markThreadRead, threadId],
  );

  useEffect(() => {
    if (isReading && latestSequence !== undefined) {
      sendReceipt(latestSequence);
    }
  }, [isReading, latestSequence, sendReceipt]);

  useEffect(() => () => sendReceipt.flush(), [isReading, sendReceipt]);
}
