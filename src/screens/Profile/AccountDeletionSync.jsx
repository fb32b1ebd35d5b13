import { useEffect, useEffectEvent } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useAsyncAction } from "@hooks/useAsyncAction";
import { useIsOffline } from "@hooks/useIsOffline";
import { sendQueuedDeletions } from "@redux/accountDeletion";
import { selectIsDeletionQueued } from "@redux/slices/accountDeletionSlice";

const RETRY_INTERVAL_MS = 30_000;

/** Sends the queued account deletions whenever there is a connection, until the server answers. */
const AccountDeletionSync = () => {
  const dispatch = useDispatch();
  const isQueued = useSelector(selectIsDeletionQueued);
  const isOffline = useIsOffline();
  // Attempts must not overlap: the second would get a 401, which is reported as not deleted.
  const { runAction } = useAsyncAction(() => dispatch(sendQueuedDeletions()));
  const sendDeletions = useEffectEvent(runAction);

  useEffect(() => {
    if (!isQueued || isOffline) {
      return undefined;
    }
    sendDeletions();
    const intervalId = setInterval(() => sendDeletions(), RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isQueued, isOffline]);

  return null;
};

export default AccountDeletionSync;
