import { useEffect, useEffectEvent } from "react";
import { useDispatch } from "react-redux";
import { addListener } from "@reduxjs/toolkit";
import { socketEventReceived } from "@redux/socketEvents";

/** Calls `onEvent(payload)` for each `eventName`. For side effects only: cache updates belong in socketEvents.js. */
export function useSocketEvent(eventName, onEvent) {
  const dispatch = useDispatch();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const predicate = (action) =>
      socketEventReceived.match(action) && action.payload.name === eventName;
    return dispatch(
      addListener({
        predicate,
        effect: (action) => handleEvent(action.payload.payload),
      }),
    );
  }, [dispatch, eventName]);
}
