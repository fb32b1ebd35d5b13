import { createAction } from "@reduxjs/toolkit";
import { addTagTypes as ALL_TAGS, api } from "@api";
import {
  catchUpThread,
  receiveMessage,
  receiveMessageHide,
} from "./threadThunks";

/** Dispatched for every socket event, with `{ name, payload }`. */
export const socketEventReceived = createAction("socket/eventReceived");

/** Maps a socket event to the action or thunk that updates the cache. */
export const CACHE_UPDATES_BY_EVENT = {
  // Follows every connect and access change. Events from before it may have been missed.
  "access:update": () => api.util.invalidateTags(ALL_TAGS),
  "cache:invalidate": ({ tags }) => api.util.invalidateTags(tags),
  "message:new": receiveMessage,
  "message:hide": receiveMessageHide,
  "thread:update": catchUpThread,
  "activity:update": () => api.util.invalidateTags(["activities"]),
  "alert:unhappy": () => api.util.invalidateTags(["alerts"]),
  "notification:new": () => api.util.invalidateTags(["notifications"]),
};
