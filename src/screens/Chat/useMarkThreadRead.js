import { useEffect, useMemo } from "react";
import { useDispatch } from "react-redux";
import max from "lodash/max";
import throttle from "lodash/throttle";
import { useMarkThreadReadMutation } from "@api";
import { useIsOffline } from "@hooks/useIsOffline";
import { advanceLastReadSequence } from "@redux/threadThunks";
import { useIsScreenVisible } from "./useIsScreenVisible";

const RECEIPT_INTERVAL_MS = 2000;

/** Reports `history` as read while the thread is on screen. A busy thread makes one request per interval. */
export function useMarkThreadRead(threadId, history) {
  const latestSequence = history?.latestSequence;
  // After a gap in the socket's sequences, the newest message is ahead of `latestSequence`.
  const visibleSequence = max([latestSequence, history?.messages[0]?.sequence]);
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
    if (isScreenVisible && visibleSequence !== undefined) {
      dispatch(
        advanceLastReadSequence({ threadId, sequence: visibleSequence }),
      );
    }
  }, [dispatch, isScreenVisible, threadId, visibleSequence]);

  useEffect(() => {
    if (canSendReceipt && latestSequence !== undefined) {
      sendReceipt(latestSequence);
    }
  }, [canSendReceipt, latestSequence, sendReceipt]);

  useEffect(() => () => sendReceipt.flush(), [canSendReceipt, sendReceipt]);
}
