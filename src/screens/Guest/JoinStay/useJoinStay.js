import { useState } from "react";
import { Keyboard } from "react-native";
import { useDispatch } from "react-redux";
import { useNavigation } from "@react-navigation/native";
import { api, useJoinStayMutation } from "@api";
import { useAsyncAction } from "@hooks/useAsyncAction";
import { useCountdown } from "@hooks/useCurrentTime";
import { staySelected } from "@redux/slices/sessionSlice";

/** Returns `joinStay(body)`, which opens the stay's Home, its last error, and the seconds that remain of a join lock. */
export function useJoinStay({ onJoined }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [requestJoin] = useJoinStayMutation();
  const [error, setError] = useState(null);
  const [lockedUntilMs, setLockedUntilMs] = useState(0);
  const lockSeconds = useCountdown(lockedUntilMs);

  function openStay(stay) {
    if (navigation.canGoBack()) {
      navigation.popToTop();
    }
    // Home opens from the response, without waiting for the refetch of the account.
    dispatch(
      api.util.updateQueryData("getMe", undefined, (me) => {
        me.stays = [stay, ...me.stays.filter(({ id }) => id !== stay.id)];
      }),
    );
    dispatch(staySelected(stay.id));
  }

  async function joinAndOpenStay(body) {
    const stay = await requestJoin({ body }).unwrap();
    onJoined();
    openStay(stay);
  }

  function handleError(joinError) {
    // With the keyboard open, the form is scrolled past the error notice.
    Keyboard.dismiss();
    setError(joinError);
    if (joinError.code === "JOIN_LOCKED") {
      setLockedUntilMs(Date.now() + joinError.details.retryAfterSeconds * 1000);
    }
  }

  const { runAction, isPending } = useAsyncAction(joinAndOpenStay, handleError);
  return { joinStay: runAction, isJoining: isPending, error, lockSeconds };
}
