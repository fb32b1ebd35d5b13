import { useEffect, useMemo } from "react";
import { useDispatch } from "react-redux";
import throttle from "lodash/throttle";
import { useMarkThreadReadMutation } from "@api";
import { useIsOffline } from "@hooks/useIsOffline";
import { advanceLastReadSequence } from "@redux/threadThunks";
import { useIsScreenVisible } from "./useIsScreenVisible";

const RECEIPT_INTERVAL_MS = 2000;

/** Reports `latestSequence` as read while the thread is on screen. A busy thread makes one request per interval. */
export function useMarkThreadRead(threadId, latestSequence) {
  const dispatch = useDispatch();
  const [markThreadRead] = useMarkThreadReadMutation();
  const isScreenVisible = useIsScreenVisible();
  const isOffline = useIsOffline();
  const canSendReceipt = isScreenVisible && !isOffline;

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
    if (isScreenVisible && latestSequence !== undefined) {
      dispatch(advanceLastReadSequence({ threadId, sequence: latestSequence }));
    }
  }, [dispatch, isScreenVisible, latestSequence, threadId]);

  useEffect(() => {
    if (canSendReceipt && latestSequence !== undefined) {
      sendReceipt(latestSequence);
    }
  }, [canSendReceipt, latestSequence, sendReceipt]);

  useEffect(() => () => sendReceipt.flush(), [canSendReceipt, sendReceipt]);
}
