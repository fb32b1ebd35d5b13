import { useCallback } from "react";
import { useDispatch } from "react-redux";
import { useFocusEffect } from "@react-navigation/native";
import { threadClosed, threadOpened } from "@redux/slices/notificationsSlice";

/** While the calling screen is focused and the app is in the foreground, no notification of `threadId` is displayed. */
export function useSuppressThreadNotifications(threadId) {
  const dispatch = useDispatch();

  useFocusEffect(
    useCallback(() => {
      dispatch(threadOpened(threadId));
      return () => dispatch(threadClosed(threadId));
    }, [dispatch, threadId]),
  );
}
